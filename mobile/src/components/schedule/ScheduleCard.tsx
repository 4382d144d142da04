import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMembership } from '@/hooks/useAccount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMembers } from '@/services/memberService';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Pill, type PillProps } from '../Pill';
import { Text } from '../Text';
import { TripThumbnail } from '../trip/TripCover';

interface ScheduleCardProps {
  kind: 'booking' | 'block' | 'busy';
  tripId?: string | null;
  timeText: string;
  title: string;
  subtitle?: string;
  /** The member whose time it takes. The card names anyone but the signed-in user. */
  userId?: string | null;
  pill?: PillProps;
  onPress?: () => void;
}

const ICONS: Record<'block' | 'busy', IconName> = {
  block: 'ban-outline',
  busy: 'calendar-outline',
};
const DEFAULT_SUBTITLES = { booking: 'Booked', block: 'Blocked time', busy: 'On another calendar' };

function Thumbnail({
  kind,
  tripId = null,
  size,
}: Pick<ScheduleCardProps, 'kind' | 'tripId'> & { size: number }): ReactElement {
  if (kind === 'booking') return <TripThumbnail tripId={tripId} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-control bg-neutralTint"
      style={{ width: size, height: size }}
    >
      <Icon name={ICONS[kind]} size={24} color="neutral" />
    </View>
  );
}

function TeammateName({ userId }: { userId: string }): ReactElement | null {
  const member = useMembers().data?.find((other) => other.userId === userId);
  if (!member) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="person-circle-outline" size={15} color="accent" />
      <Text variant="tag" color="accent" numberOfLines={1} className="flex-1">
        {member.displayName}
      </Text>
    </View>
  );
}

/** The card of anything that takes time on the schedule. */
export function ScheduleCard({
  kind,
  tripId,
  timeText,
  title,
  subtitle = DEFAULT_SUBTITLES[kind],
  userId,
  pill,
  onPress,
}: ScheduleCardProps): ReactElement {
  const ownUserId = useMembership().userId;
  // On a narrow screen, the time and the pill need the card's full width.
  const isNarrow = useIsNarrow();
  const timeRow = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="label" color={kind === 'booking' ? 'link' : 'neutral'} className="shrink">
        {timeText}
      </Text>
      {pill && <Pill {...pill} />}
    </View>
  );
  return (
    <Card onPress={onPress} className="gap-1.5 p-2.5">
      {isNarrow && timeRow}
      <View className="flex-row items-center gap-3">
        <Thumbnail kind={kind} tripId={tripId} size={isNarrow ? 44 : 68} />
        <View className="flex-1">
          {!isNarrow && timeRow}
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
          {userId && userId !== ownUserId ? <TeammateName userId={userId} /> : null}
        </View>
      </View>
    </Card>
  );
}

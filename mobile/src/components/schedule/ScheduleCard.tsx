import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  pill?: PillProps;
  onPress?: () => void;
}

const ICONS: Record<'block' | 'busy', IconName> = {
  block: 'ban-outline',
  busy: 'calendar-outline',
};
const DEFAULT_SUBTITLES = { booking: 'Booked', block: 'Blocked time', busy: 'On another calendar' };

/** The card of anything that takes time on the schedule. */
export function ScheduleCard({
  kind,
  tripId = null,
  timeText,
  title,
  subtitle = DEFAULT_SUBTITLES[kind],
  pill,
  onPress,
}: ScheduleCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-2.5">
      {kind === 'booking' ? (
        <TripThumbnail tripId={tripId} size={68} />
      ) : (
        <View className="size-[68px] items-center justify-center rounded-control bg-neutralTint">
          <Icon name={ICONS[kind]} size={26} color="neutral" />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" color={kind === 'booking' ? 'link' : 'neutral'} className="shrink">
            {timeText}
          </Text>
          {pill && <Pill {...pill} />}
        </View>
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

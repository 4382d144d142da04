import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConflictBadge } from '@/components/schedule/ConflictBadge';
import { Hatching } from '@/components/schedule/Hatching';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/tokens';
import { getFirstName } from '@/utils/formatText';
import { formatSpan } from '@/utils/formatTime';
import type { ScheduleItem } from '@/utils/scheduleItems';
import { useOpenItem } from '../useOpenItem';
import type { PositionedItem } from '../weekLayout';

const OVERLAP_INDENT = 7;
const MAX_INDENT = 21;

function getAppearance(item: ScheduleItem): { className: string; color: ColorName } {
  if (item.kind === 'block') return { className: 'bg-background', color: 'neutral' };
  if (item.kind === 'busy') return { className: 'bg-neutralTint', color: 'neutral' };
  if (item.booking.status === 'confirmed') return { className: 'bg-primary', color: 'onPrimary' };
  if (item.booking.status === 'pending')
    return { className: 'border border-dashed border-warning bg-warningTint', color: 'warning' };
  return { className: 'bg-infoTint', color: 'info' };
}

export function WeekItem({
  item,
  top,
  height,
  overlapCount,
  hasConflict,
}: PositionedItem & { hasConflict: boolean }): ReactElement {
  const openItem = useOpenItem(item);
  const { className, color } = getAppearance(item);
  const isMarked = hasConflict && overlapCount > 0;
  return (
    <Touchable
      aria-label={`${item.title}, ${formatSpan(item)}${hasConflict ? ', conflict' : ''}`}
      disabled={!openItem}
      onPress={openItem}
      style={{ top, height, left: Math.min(overlapCount * OVERLAP_INDENT, MAX_INDENT) }}
      className={`absolute right-0 rounded-[9px] ${isMarked ? 'bg-dangerFill p-0.5' : 'bg-surface p-px'}`}
    >
      <View className={`flex-1 overflow-hidden rounded-lg pl-[3px] pt-[3px] ${className}`}>
        {item.kind === 'block' && <Hatching />}
        <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
          {getFirstName(item.title)}
        </Text>
      </View>
      {isMarked && (
        <View className="absolute -top-2.5 right-0">
          <ConflictBadge />
        </View>
      )}
    </Touchable>
  );
}

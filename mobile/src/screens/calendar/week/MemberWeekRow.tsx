import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConflictBadge } from '@/components/schedule/ConflictBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatCount, getFirstName } from '@/utils/formatText';
import { formatCompactTime } from '@/utils/formatTime';
import { getTimePart } from '@/utils/localTime';
import { listConflicts, listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import { ItemTile } from './ItemTile';

const MAX_TILE_COUNT = 3;

function getTileLabel(item: ScheduleItem, isNarrow: boolean): string {
  if (item.kind !== 'booking') return item.kind === 'block' ? 'Off' : 'Busy';
  const label = formatCompactTime(item.localStart);
  // A narrow tile fits the minutes or the a/p suffix, not both.
  return isNarrow && label.includes(':') ? label.slice(0, -1) : label;
}

/** Items that start before noon are at the top of the cell, and the others at the bottom. */
function DayTiles({
  items,
  isSelected,
}: {
  items: ScheduleItem[];
  isSelected: boolean;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const hiddenCount = items.length - MAX_TILE_COUNT;
  const firstAfternoonItem = items.find((item) => getTimePart(item.localStart) >= '12:00');
  return (
    <View className={`flex-1 gap-0.5 px-px py-1 ${isSelected ? 'bg-surfaceMuted' : ''}`}>
      {items.slice(0, MAX_TILE_COUNT).map((item) => (
        <ItemTile
          key={item.id}
          item={item}
          label={getTileLabel(item, isNarrow)}
          className={`h-5 items-center justify-center rounded-md ${item === firstAfternoonItem ? 'mt-auto' : ''}`}
        />
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="micro"
          color="textMuted"
          allowFontScaling={false}
          className="text-center"
        >{`+${hiddenCount}`}</Text>
      )}
      {listConflicts(items).length > 0 && <ConflictBadge />}
    </View>
  );
}

interface MemberWeekRowProps {
  name: string;
  dates: string[];
  selectedDate: string;
  /** The member's items in this week. */
  items: ScheduleItem[];
  onPress: () => void;
}

export function MemberWeekRow({
  name,
  dates,
  selectedDate,
  items,
  onPress,
}: MemberWeekRowProps): ReactElement {
  const firstName = getFirstName(name);
  const lastName = name.slice(firstName.length).trim();
  const bookingCount = items.filter((item) => item.kind === 'booking').length;
  const hasConflict = listConflicts(items).length > 0;
  return (
    <Touchable
      aria-label={`${name}, ${formatCount(bookingCount, 'booking')}${hasConflict ? ', conflict' : ''}`}
      onPress={onPress}
      className="min-h-[51px] flex-row border-t border-border pr-1"
    >
      <View className="w-16 justify-center pl-2.5 pr-0.5">
        <Text variant="tag" numberOfLines={1} allowFontScaling={false}>
          {firstName}
        </Text>
        {lastName ? (
          <Text variant="micro" color="textMuted" numberOfLines={1} allowFontScaling={false}>
            {lastName}
          </Text>
        ) : null}
      </View>
      {dates.map((date) => (
        <DayTiles
          key={date}
          items={listItemsOnDate(items, date)}
          isSelected={date === selectedDate}
        />
      ))}
    </Touchable>
  );
}

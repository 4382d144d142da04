import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConflictBadge } from '@/components/schedule/ConflictBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, getFirstName } from '@/utils/formatText';
import { formatCompactTime } from '@/utils/formatTime';
import { listConflicts, listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import { ItemTile } from './ItemTile';

const MAX_TILE_COUNT = 3;

function getTileLabel(item: ScheduleItem): string {
  if (item.kind === 'booking') return formatCompactTime(item.localStart);
  return item.kind === 'block' ? 'Off' : 'Busy';
}

function DayTiles({ items }: { items: ScheduleItem[] }): ReactElement {
  const hiddenCount = items.length - MAX_TILE_COUNT;
  return (
    <View className="flex-1 justify-center gap-0.5 px-px py-1">
      {items.slice(0, MAX_TILE_COUNT).map((item) => (
        <ItemTile
          key={item.id}
          item={item}
          label={getTileLabel(item)}
          className="h-5 items-center justify-center rounded-md"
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
      {items.length === 0 && <View className="size-1 self-center rounded-full bg-inputBorder" />}
      {listConflicts(items).length > 0 && <ConflictBadge />}
    </View>
  );
}

interface MemberWeekRowProps {
  name: string;
  dates: string[];
  /** The member's items in this week. */
  items: ScheduleItem[];
  onPress: () => void;
}

export function MemberWeekRow({ name, dates, items, onPress }: MemberWeekRowProps): ReactElement {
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
        <DayTiles key={date} items={listItemsOnDate(items, date)} />
      ))}
    </Touchable>
  );
}

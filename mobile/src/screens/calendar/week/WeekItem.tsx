import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConflictBadge } from '@/components/schedule/ConflictBadge';
import { Touchable } from '@/components/Touchable';
import { getFirstName } from '@/utils/formatText';
import { formatSpan } from '@/utils/formatTime';
import { useOpenItem } from '../useOpenItem';
import { ItemTile } from './ItemTile';
import type { PositionedItem } from './weekLayout';

export function WeekItem({
  item,
  top,
  height,
  left,
  hasConflict,
}: PositionedItem & { hasConflict: boolean }): ReactElement {
  const openItem = useOpenItem(item);
  // Of two conflicting items, the one that is drawn on top has the badge.
  const isMarked = hasConflict && left !== 0;
  return (
    <Touchable
      aria-label={`${item.title}, ${formatSpan(item)}${hasConflict ? ', conflict' : ''}`}
      disabled={!openItem}
      onPress={openItem}
      style={{ top, height, left }}
      className={`absolute right-0 rounded-[9px] ${isMarked ? 'bg-dangerFill p-0.5' : 'bg-surface p-px'}`}
    >
      <ItemTile
        item={item}
        label={item.kind === 'busy' ? 'Busy' : getFirstName(item.title)}
        className="flex-1 rounded-lg pl-[3px] pt-[3px]"
      />
      {isMarked && (
        <View className="absolute -top-2.5 right-0">
          <ConflictBadge />
        </View>
      )}
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hatching } from '@/components/schedule/Hatching';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/tokens';
import type { ScheduleItem } from '@/utils/scheduleItems';

function getAppearance(item: ScheduleItem): { className: string; color: ColorName } {
  if (item.kind === 'block') return { className: 'bg-background', color: 'neutral' };
  if (item.kind === 'busy') return { className: 'bg-neutralTint', color: 'neutral' };
  if (item.booking.status === 'confirmed') return { className: 'bg-primary', color: 'onPrimary' };
  if (item.booking.status === 'pending')
    return { className: 'border border-dashed border-warning bg-warningTint', color: 'warning' };
  return { className: 'bg-infoTint', color: 'info' };
}

interface ItemTileProps {
  item: ScheduleItem;
  label: string;
  /** Sets the size, the radius and the position of the label. */
  className: string;
}

/** A rectangle in the colors of an item's kind and status. */
export function ItemTile({ item, label, className }: ItemTileProps): ReactElement {
  const appearance = getAppearance(item);
  return (
    <View className={`overflow-hidden ${appearance.className} ${className}`}>
      {item.kind === 'block' && <Hatching />}
      <Text variant="micro" color={appearance.color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

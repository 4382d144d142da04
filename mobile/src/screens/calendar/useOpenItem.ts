import { useNavigation } from '@react-navigation/native';
import type { ScheduleItem } from '@/utils/scheduleItems';

/** Returns the function that opens an item, or undefined for an item with nothing to open. */
export function useOpenItem(item: ScheduleItem): (() => void) | undefined {
  const navigation = useNavigation();
  if (item.kind === 'booking')
    return () => navigation.navigate('BookingDetail', { bookingId: item.id });
  if (item.kind === 'block' && item.block.editable)
    return () => navigation.navigate('BlockEditor', item.block);
  return undefined;
}

import { formatDate, formatLocal, formatShortDate, formatTime } from '@/utils/formatTime';
import { getDatePart, shiftDate } from '@/utils/localTime';

/** `Today`, `Yesterday`, `Tomorrow` or `Fri, Mar 12` */
export function formatRelativeDay(localTime: string, today: string): string {
  const namesByDate = {
    [shiftDate(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [shiftDate(today, 1)]: 'Tomorrow',
  };
  return namesByDate[getDatePart(localTime)] ?? formatDate(localTime);
}

/** `5:55 AM` today, then `Yesterday`, `Tue` within a week, and `Mar 2` */
export function formatInboxTime(localTime: string, today: string): string {
  if (localTime >= today) return formatTime(localTime);
  if (localTime >= shiftDate(today, -1)) return 'Yesterday';
  if (localTime >= shiftDate(today, -6)) return formatLocal(localTime, 'EEE');
  return formatShortDate(localTime);
}

import type { IconName } from '@/components/Icon';
import { formatCount } from '@/utils/formatText';

export interface BookingSetting {
  name: 'bufferMinutes' | 'minNoticeHours' | 'maxAdvanceDays';
  title: string;
  description: string;
  icon: IconName;
  presets: number[];
  formatValue: (value: number) => string;
}

const MONTH_COUNTS_BY_DAYS: Record<number, number> = { 180: 6, 270: 9, 365: 12, 540: 18 };

function formatMinutes(minutes: number): string {
  if (minutes === 0) return 'None';
  if (minutes % 1440 === 0) return formatCount(minutes / 1440, 'day');
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : `${minutes} min`;
}

function formatDays(days: number): string {
  const monthCount = MONTH_COUNTS_BY_DAYS[days];
  return monthCount ? formatCount(monthCount, 'month') : formatCount(days, 'day');
}

export const BOOKING_SETTINGS: BookingSetting[] = [
  {
    name: 'bufferMinutes',
    title: 'Time between trips',
    description: 'Kept free before and after each booking',
    icon: 'swap-horizontal-outline',
    presets: [0, 15, 30, 45, 60, 90, 120, 180, 240],
    formatValue: formatMinutes,
  },
  {
    name: 'minNoticeHours',
    title: 'Notice you need',
    description: 'Guests can’t book a trip that starts sooner',
    icon: 'alarm-outline',
    presets: [0, 2, 4, 8, 12, 24, 48, 72, 168],
    formatValue: (hours) => formatMinutes(hours * 60),
  },
  {
    name: 'maxAdvanceDays',
    title: 'How far ahead',
    description: 'Guests can’t book a date beyond this',
    icon: 'calendar-outline',
    presets: [7, 14, 30, 60, 90, 180, 270, 365, 540],
    formatValue: formatDays,
  },
];

import { z } from 'zod/v3';
import type { DateOverride } from '@/services/availabilityService';
import { countMinutes, getDayRange } from '@/utils/localTime';
import { TYPICAL_WINDOW } from './weeklyHours';
import { findWindowError } from './windowEditing';

type DateRange = Pick<DateOverride, 'startDate' | 'endDate'>;

export const overrideSchema = z
  .object({
    kind: z.enum(['closed', 'special']),
    startDate: z.string(),
    endDate: z.string(),
    windows: z.array(z.object({ start: z.string(), end: z.string() })),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first.',
  })
  .refine(({ kind, windows }) => kind === 'closed' || !findWindowError(windows), {
    path: ['windows'],
  })
  .transform(({ kind, windows, ...dates }) => ({
    ...dates,
    windows: kind === 'closed' ? [] : windows,
  }));

export function getOverrideValues({
  startDate,
  endDate,
  windows,
}: z.output<typeof overrideSchema>): z.input<typeof overrideSchema> {
  return windows.length > 0
    ? { kind: 'special', startDate, endDate, windows }
    : { kind: 'closed', startDate, endDate, windows: [TYPICAL_WINDOW] };
}

function countRangeMinutes({ startDate, endDate }: DateRange): number {
  return countMinutes(getDayRange(startDate, endDate));
}

/** Lists the overrides with priority over `range` on some of its dates: the shorter, then the later. */
export function listHigherPriorityOverrides(
  overrides: DateOverride[],
  range: DateRange,
): DateOverride[] {
  return overrides.filter((other) => {
    const isOverlapping = other.startDate <= range.endDate && range.startDate <= other.endDate;
    const lengthDifference = countRangeMinutes(other) - countRangeMinutes(range);
    const isLaterOfEquals = lengthDifference === 0 && other.startDate > range.startDate;
    return isOverlapping && (lengthDifference < 0 || isLaterOfEquals);
  });
}

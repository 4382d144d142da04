import { z } from 'zod/v3';
import type { Block } from '@/types/models';
import { createTextSchema } from '@/utils/fieldSchemas';
import {
  coversWholeDays,
  getDatePart,
  getDayRange,
  getTimePart,
  type LocalRange,
  shiftDate,
} from '@/utils/localTime';

const fieldsSchema = z.object({
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  /** Inclusive. */
  endDate: z.string(),
  endTime: z.string(),
  reason: createTextSchema(200),
  /** Null covers every member. */
  userId: z.string().nullable(),
});

type BlockValues = z.infer<typeof fieldsSchema>;

export function getBlockRange({
  isAllDay,
  startDate,
  startTime,
  endDate,
  endTime,
}: BlockValues): LocalRange {
  return isAllDay
    ? getDayRange(startDate, endDate)
    : { localStart: `${startDate}T${startTime}`, localEnd: `${endDate}T${endTime}` };
}

export const blockSchema = fieldsSchema.superRefine((values, context) => {
  const { localStart, localEnd } = getBlockRange(values);
  if (localEnd <= localStart) {
    const fieldName = values.endDate < values.startDate ? 'endDate' : 'endTime';
    context.addIssue({
      code: 'custom',
      path: [fieldName],
      message: 'The end must be after the start.',
    });
  }
});

export function getBlockValues(block: LocalRange & Partial<Block>, ownUserId: string): BlockValues {
  const isAllDay = coversWholeDays(block);
  return {
    isAllDay,
    startDate: getDatePart(block.localStart),
    startTime: isAllDay ? '08:00' : getTimePart(block.localStart),
    endDate: shiftDate(block.localEnd, isAllDay ? -1 : 0),
    endTime: isAllDay ? '12:00' : getTimePart(block.localEnd),
    reason: block.reason ?? '',
    userId: block.userId === undefined ? ownUserId : block.userId,
  };
}

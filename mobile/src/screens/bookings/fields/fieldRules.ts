import { z } from 'zod/v3';
import { formatCount } from '@/utils/formatText';
import { getTimePart } from '@/utils/localTime';

/** SlotField holds only a date until a time is picked. */
export const localStartSchema = z
  .string()
  .refine((value) => getTimePart(value) !== '', 'Pick a time.');

export function findCapacityError(partySize: number, capacity: number): string | undefined {
  return partySize > capacity
    ? `This trip takes up to ${formatCount(capacity, 'guest')}.`
    : undefined;
}

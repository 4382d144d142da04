import { z } from 'zod/v3';

const dateSchema = z.string().date();
const localStartSchema = dateSchema.or(z.string().datetime({ local: true }).length(16));

/** Returns a date such as `2027-03-12`, or undefined for any other text. */
export function parseDateParam(text: string): string | undefined {
  return dateSchema.safeParse(text).data;
}

/** Returns a date or a local time such as `2027-03-12T07:00`, or undefined for any other text. */
export function parseLocalStartParam(text: string): string | undefined {
  return localStartSchema.safeParse(text).data;
}

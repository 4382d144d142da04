import { BadRequestError } from '../errors/api-error.js';

/** The largest valid body, a week of availability rules, has about 350. */
const MAX_VALUE_COUNT = 1000;

/** Validation takes quadratic time in a body's keys, and overflows the stack on deep nesting. */
export function assertValueCount(body: unknown): void {
  const values = [body];
  // The loop also visits the values that it appends.
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > MAX_VALUE_COUNT) {
      throw new BadRequestError(
        'VALIDATION_FAILED',
        `The body exceeds the limit of ${MAX_VALUE_COUNT} values`,
      );
    }
    values.push(...children);
  }
}

import { z } from 'zod/v3';

/** The species of a trip or a report. */
export const speciesSchema = z
  .array(z.string())
  .max(20, 'List at most 20 species.')
  .refine(
    (names) => names.every((name) => name.length <= 40),
    'Use at most 40 characters for each species.',
  );

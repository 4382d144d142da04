import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { InputSchema } from '@/utils/fieldSchemas';

/**
 * Reports the first issue of each field. `@hookform/resolvers/zod` would add all of Zod's locales
 * and a second copy of react-hook-form to the bundle.
 */
export function createZodResolver<Input extends FieldValues, Output>(
  schema: InputSchema<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

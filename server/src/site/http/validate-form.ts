import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { type ValidationError, validateSync } from 'class-validator';
import type { TextFields } from './page.decorators.js';

/** What a guest typed, and a message for each invalid field. */
export interface FormState {
  values: TextFields;
  errors: TextFields;
}

function listInvalidProperties(errors: ValidationError[]): string[] {
  return errors.flatMap(({ property, children = [] }) =>
    children.length > 0 ? listInvalidProperties(children) : [property],
  );
}

/**
 * Applies the rules of `dtoClass` to a form. `errors` holds the entry of `messages` for each invalid
 * property, under its own name even when it is nested.
 */
export function validateForm<Dto extends object>(
  dtoClass: ClassConstructor<Dto>,
  input: Record<keyof Dto, unknown>,
  messages: TextFields,
): { dto: Dto; errors: TextFields } {
  const dto = plainToInstance(dtoClass, input);
  const properties = listInvalidProperties(validateSync(dto));
  return { dto, errors: Object.fromEntries(properties.map((name) => [name, messages[name]])) };
}

export function hasErrors(errors: TextFields): boolean {
  return Object.keys(errors).length > 0;
}

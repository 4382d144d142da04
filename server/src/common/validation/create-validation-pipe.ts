import { type ValidationError, ValidationPipe } from '@nestjs/common';
import { BadRequestError } from '../errors/api-error.js';

function listFieldMessages(errors: ValidationError[], pathPrefix: string): [string, string][] {
  return errors.flatMap((error): [string, string][] => {
    const path = pathPrefix + error.property;
    const [message] = Object.values(error.constraints ?? {});
    return message ? [[path, message]] : listFieldMessages(error.children ?? [], `${path}.`);
  });
}

/** Rejects an invalid request with `details.fields`, a map from property path to message. */
export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
    whitelist: true,
    forbidNonWhitelisted: true,
    transform: true,
    stopAtFirstError: true,
    exceptionFactory: (errors): BadRequestError => {
      const fields = Object.fromEntries(listFieldMessages(errors, ''));
      return new BadRequestError('VALIDATION_FAILED', Object.values(fields).join('; '), { fields });
    },
  });
}

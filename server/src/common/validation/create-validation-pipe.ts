import { type ArgumentMetadata, type ValidationError, ValidationPipe } from '@nestjs/common';
import { BadRequestError } from '../errors/api-error.js';
import { assertValueCount } from './assert-value-count.js';

function listFieldMessages(errors: ValidationError[], pathPrefix: string): [string, string][] {
  return errors.flatMap((error): [string, string][] => {
    const path = pathPrefix + error.property;
    const [message] = Object.values(error.constraints ?? {});
    return message ? [[path, message]] : listFieldMessages(error.children ?? [], `${path}.`);
  });
}

class BoundedValidationPipe extends ValidationPipe {
  override transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'body') assertValueCount(value);
    return super.transform(value, metadata);
  }
}

/** Rejects an invalid request with `details.fields`, a map from property path to message. */
export function createValidationPipe(): ValidationPipe {
  return new BoundedValidationPipe({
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

import type { Schemas } from '@/types/models';

/** A failed request. `statusCode` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor({ statusCode, code, message, details = {} }: Schemas['ErrorDto']) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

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

/** Whether the status means that no response came from the API itself. */
export function isUnreachableStatus(statusCode: number): boolean {
  return [0, 502, 503, 504].includes(statusCode);
}

/** Whether the same request can be expected to succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (isUnreachableStatus(error.statusCode) || error.statusCode === 429)
  );
}

import { HttpException, HttpStatus } from '@nestjs/common';
import pg from 'pg';
import { ApiError, BadRequestError, ConflictError } from './api-error.js';
import { isDatabaseOutage } from './is-database-outage.js';

const DATA_EXCEPTION_CLASS = '22';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';

/** Maps any thrown value to the API's error shape. Unexpected errors become an opaque 500. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException) {
    return createStatusError(error.getStatus(), error.message + describeBodyLimit(error.cause));
  }
  // The app's queue retries a 503 without limit, but gives up on a repeated 500.
  if (isDatabaseOutage(error)) return createStatusError(503, 'The database is unavailable');
  const mappedError = error instanceof pg.DatabaseError ? mapDatabaseError(error) : undefined;
  return mappedError ?? createStatusError(500, 'Internal server error');
}

function createStatusError(statusCode: number, message: string): ApiError {
  return new ApiError(statusCode, HttpStatus[statusCode] ?? 'ERROR', message);
}

/** The body parser's error for an oversized body has a `limit` that its message omits. */
function describeBodyLimit(cause: unknown): string {
  const limit = cause instanceof Error && 'limit' in cause ? cause.limit : undefined;
  return typeof limit === 'number' ? `: the limit is ${limit} bytes` : '';
}

function mapDatabaseError(error: pg.DatabaseError): ApiError | undefined {
  if (error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new BadRequestError('VALIDATION_FAILED', error.message);
  }
  switch (error.code) {
    case EXCLUSION_VIOLATION:
      return new ConflictError('BOOKING_CONFLICT', 'The time range overlaps another booking', {
        conflicts: [],
      });
    case UNIQUE_VIOLATION:
      return new ConflictError('DUPLICATE_RECORD', `A record violates ${error.constraint}`);
    case FOREIGN_KEY_VIOLATION:
      return new ConflictError('STALE_REFERENCE', `A reference violates ${error.constraint}`);
    default:
      return undefined;
  }
}

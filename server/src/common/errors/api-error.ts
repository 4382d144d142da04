import { HttpException, HttpStatus } from '@nestjs/common';

/** An expected failure. `message` is technical; clients map `code` to their users' words. */
export class ApiError extends HttpException {
  constructor(
    statusCode: HttpStatus,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message, statusCode);
  }
}

export class BadRequestError extends ApiError {
  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(HttpStatus.BAD_REQUEST, code, message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(HttpStatus.FORBIDDEN, 'FORBIDDEN', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName: string, id: string) {
    super(HttpStatus.NOT_FOUND, 'NOT_FOUND', `${entityName} ${id} not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(HttpStatus.CONFLICT, code, message, details);
  }
}

/** An id or idempotency key was sent again with different values. */
export class ReplayMismatchError extends ApiError {
  constructor(message: string) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, 'REPLAY_MISMATCH', message);
  }
}

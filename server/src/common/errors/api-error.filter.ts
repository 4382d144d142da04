import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';
import type { ErrorDto } from '../dto/error.dto.js';
import { toApiError } from './to-api-error.js';

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(error);
    const statusCode = apiError.getStatus();
    if (statusCode >= 500) {
      // The stack only: other properties of an error can hold request or row values.
      this.logger.error(error instanceof Error ? error.stack : String(error));
    }
    const { code, message, details } = apiError;
    const body: ErrorDto = { statusCode, code, message, details };
    host.switchToHttp().getResponse<Response>().status(statusCode).json(body);
  }
}

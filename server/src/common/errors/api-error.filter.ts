import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { ErrorDto } from '../dto/error.dto.js';
import { toApiError } from './to-api-error.js';

/** Answers a failed API request with JSON, and any other failed request with an HTML page. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  constructor(private readonly renderErrorPage: (statusCode: number, path: string) => string) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(error);
    const statusCode = apiError.getStatus();
    if (statusCode >= 500) {
      // The stack only: other properties of an error can hold request or row values.
      this.logger.error(error instanceof Error ? error.stack : String(error));
    }
    const http = host.switchToHttp();
    const request = http.getRequest<Request>();
    const response = http.getResponse<Response>().status(statusCode);
    // A route's own headers, such as the type of a download, are set before its handler fails.
    response.set('Cache-Control', 'no-store').removeHeader('Content-Disposition');
    if (request.originalUrl.startsWith('/api/')) {
      const { code, message, details } = apiError;
      const body: ErrorDto = { statusCode, code, message, details };
      response.type('json').json(body);
    } else {
      response.type('html').send(this.renderErrorPage(statusCode, request.path));
    }
  }
}

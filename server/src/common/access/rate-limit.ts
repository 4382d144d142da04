import { applyDecorators, type ExecutionContext, UseGuards } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { minutes, ThrottlerGuard, type ThrottlerModuleOptions } from '@nestjs/throttler';
import { normalizeEmail } from '../validation/normalize-text.js';
import type { AuthenticatedRequest } from './access.decorators.js';

interface RateLimitRule {
  limit: number;
  windowMinutes: number;
}

const RateLimitMetadata = Reflector.createDecorator<RateLimitRule>();
const reflector = new Reflector();

/** Limits a route per client address, and separately per account. */
export function RateLimit(rule: RateLimitRule): MethodDecorator {
  return applyDecorators(RateLimitMetadata(rule), UseGuards(ThrottlerGuard));
}

function getRule(context: ExecutionContext): RateLimitRule {
  return reflector.get(RateLimitMetadata, context.getHandler());
}

/** Returns the signed-in user's id, else the request's `email`, else an empty string. */
function getAccountKey(context: ExecutionContext): string {
  const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
  const email = (request.body as { email?: unknown } | undefined)?.email;
  return request.session?.userId ?? (typeof email === 'string' ? normalizeEmail(email) : '');
}

export function createThrottlerOptions(multiplier: number): ThrottlerModuleOptions {
  const routeLimit = {
    limit: (context: ExecutionContext): number => getRule(context).limit * multiplier,
    ttl: (context: ExecutionContext): number => minutes(getRule(context).windowMinutes),
  };
  return {
    errorMessage: (context, { limit }) =>
      `Rate limit of ${limit} requests per ${getRule(context).windowMinutes} minutes exceeded`,
    throttlers: [
      routeLimit,
      {
        ...routeLimit,
        name: 'account',
        skipIf: (context) => getAccountKey(context) === '',
        getTracker: (_request, context) => getAccountKey(context),
      },
    ],
  };
}

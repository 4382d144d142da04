import { createParamDecorator, type CustomDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { Member, Session } from './member.js';
import type { Permission } from './permissions.js';

export interface AuthenticatedRequest extends Request {
  session?: Session;
  member?: Member;
}

/** A route without this metadata requires a session and an active membership. */
export const AccessLevel = Reflector.createDecorator<'public' | 'session'>();

export const RequirePermission = Reflector.createDecorator<Permission>();

/** The route needs no session. */
export function Public(): CustomDecorator {
  return AccessLevel('public');
}

/** The route needs a session, but no business. */
export function SessionOnly(): CustomDecorator {
  return AccessLevel('session');
}

export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);

export const CurrentMember = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().member,
);

import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  AccessLevel,
  type AuthenticatedRequest,
  RequirePermission,
} from '../common/access/access.decorators.js';
import { assertPermission } from '../common/access/member.js';
import { ApiError } from '../common/errors/api-error.js';
import { SessionsService } from './sessions.service.js';

/** The global guard. It requires a session and an active membership unless a route opts out. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const accessLevel = this.reflector.getAllAndOverride(AccessLevel, targets);
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const { session, member } = await this.sessionsService.authenticateToken(
      token,
      request.get('X-Business-Id'),
    );
    request.session = session;
    if (accessLevel === 'session') return true;

    if (!member) {
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'MEMBERSHIP_REQUIRED',
        'X-Business-Id must name a business in which the user is an active member',
      );
    }
    const permission = this.reflector.getAllAndOverride(RequirePermission, targets);
    if (permission) assertPermission(member, permission);
    request.member = member;
    return true;
  }
}

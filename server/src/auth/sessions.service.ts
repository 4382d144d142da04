import { HttpStatus, Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { AccessEvents } from '../common/access/access-events.js';
import type { Member, Session } from '../common/access/member.js';
import { listPermissions } from '../common/access/permissions.js';
import { ApiError } from '../common/errors/api-error.js';
import { generateToken, hashToken } from '../common/security/tokens.js';
import { SessionsRepository } from './sessions.repository.js';

interface Authentication {
  session: Session;
  /** Absent unless the user is an active member of the requested business. */
  member?: Member;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly accessEvents: AccessEvents,
    private readonly sessionsRepository: SessionsRepository,
  ) {}

  /** Returns the session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = generateToken();
    await this.sessionsRepository.insertSession(hashToken(token), userId);
    return token;
  }

  async authenticateToken(token: string, requestedBusinessId?: string): Promise<Authentication> {
    const tokenHash = hashToken(token);
    const row = await this.sessionsRepository.findSession(
      tokenHash,
      requestedBusinessId && isUUID(requestedBusinessId) ? requestedBusinessId : null,
    );
    if (!row) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'UNAUTHORIZED',
        'The bearer token is missing, unknown or expired',
      );
    }
    if (row.needsRenewal) await this.sessionsRepository.renewSession(tokenHash);

    const session = { userId: row.userId, tokenHash };
    if (row.businessId === null) return { session };
    const { userId, businessId, timeZone, role, canEditWebsite } = row;
    const permissions = listPermissions(role, canEditWebsite);
    return { session, member: { userId, businessId, timeZone, role, permissions } };
  }

  async revokeSession({ tokenHash, userId }: Session): Promise<void> {
    await this.sessionsRepository.deleteSession(tokenHash);
    await this.accessEvents.changes.publishEvent({ userId });
  }

  async revokeUserSessions(userId: string): Promise<void> {
    await this.sessionsRepository.deleteUserSessions(userId);
    await this.accessEvents.changes.publishEvent({ userId });
  }

  async revokeOtherSessions({ userId, tokenHash }: Session): Promise<void> {
    await this.sessionsRepository.deleteOtherSessions(userId, tokenHash);
    await this.accessEvents.changes.publishEvent({ userId });
  }
}

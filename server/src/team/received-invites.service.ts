import { HttpStatus, Injectable } from '@nestjs/common';
import { AccessEvents } from '../common/access/access-events.js';
import { Database } from '../common/database/database.js';
import { ApiError, ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { UsersService } from '../users/users.service.js';
import type { InviteDto } from './dto/invite.dto.js';
import { InvitesRepository } from './invites.repository.js';
import { MembersRepository } from './members.repository.js';

@Injectable()
export class ReceivedInvitesService {
  constructor(
    private readonly accessEvents: AccessEvents,
    private readonly database: Database,
    private readonly invitesRepository: InvitesRepository,
    private readonly membersRepository: MembersRepository,
    private readonly usersService: UsersService,
  ) {}

  async listInvites(userId: string): Promise<InviteDto[]> {
    return this.invitesRepository.listPendingInvites(await this.getVerifiedEmail(userId));
  }

  answerInvite(
    userId: string,
    inviteId: string,
    status: 'accepted' | 'declined',
  ): Promise<InviteDto> {
    return this.database.runInTransaction(async () => {
      const email = await this.getVerifiedEmail(userId);
      const invite = await this.invitesRepository.lockReceivedInvite(email, inviteId);
      if (!invite) throw new NotFoundError('Invite', inviteId);
      // A repeated answer writes nothing, so it cannot reactivate a revoked membership.
      if (invite.status === status) return invite;
      if (invite.status !== 'pending') {
        throw new ConflictError(
          'INVITE_NOT_PENDING',
          `Invite ${inviteId} has status ${invite.status}`,
        );
      }
      if (status === 'accepted') {
        await this.membersRepository.upsertMembership(invite.businessId, userId, invite);
        await this.accessEvents.changes.publishEvent({ userId });
      }
      return this.invitesRepository.updateInvite(invite, { status });
    });
  }

  /** Without verification, anyone could register an invited address and take its invite. */
  private async getVerifiedEmail(userId: string): Promise<string> {
    const { email, emailVerified } = await this.usersService.getUser(userId);
    if (!emailVerified) {
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'EMAIL_NOT_VERIFIED',
        `email ${email} is not verified`,
      );
    }
    return email;
  }
}

import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { SEND_EMAIL_JOB } from '../mail/email.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { buildInviteEmail } from './build-invite-email.js';
import type { UpdateAccessDto } from './dto/access.dto.js';
import type { CreateInviteDto, InviteDto } from './dto/invite.dto.js';
import { InvitesRepository } from './invites.repository.js';
import { MembersRepository } from './members.repository.js';

/** The owner's operations on invites. The invitee's are in ReceivedInvitesService. */
@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly invitesRepository: InvitesRepository,
    private readonly jobQueue: JobQueue,
    private readonly membersRepository: MembersRepository,
  ) {}

  listInvites(businessId: string): Promise<InviteDto[]> {
    return this.invitesRepository.listOpenInvites(businessId);
  }

  sendInvite(owner: Member, fields: CreateInviteDto): Promise<InviteDto> {
    return this.database.runInTransaction(async () => {
      if (await this.membersRepository.findMemberByEmail(owner, fields.email)) {
        throw new ConflictError(
          'ALREADY_MEMBER',
          `email ${fields.email} belongs to an active member`,
        );
      }
      const invite = await this.invitesRepository.upsertInvite(owner.businessId, fields);
      const email = renderEmail(invite.email, buildInviteEmail(invite));
      await this.jobQueue.enqueueJob(SEND_EMAIL_JOB, email);
      return invite;
    });
  }

  resendInvite(owner: Member, inviteId: string): Promise<InviteDto> {
    return this.database.runInTransaction(async () =>
      this.sendInvite(owner, await this.lockInvite(owner.businessId, inviteId)),
    );
  }

  updateInvite(businessId: string, inviteId: string, changes: UpdateAccessDto): Promise<InviteDto> {
    return this.database.runInTransaction(async () => {
      const invite = await this.lockInvite(businessId, inviteId);
      return this.invitesRepository.updateInvite(invite, changes);
    });
  }

  revokeInvite(businessId: string, inviteId: string): Promise<InviteDto> {
    return this.database.runInTransaction(async () => {
      const invite = await this.lockInvite(businessId, inviteId);
      return this.invitesRepository.updateInvite(invite, { status: 'revoked' });
    });
  }

  private async lockInvite(businessId: string, inviteId: string): Promise<InviteDto> {
    const invite = await this.invitesRepository.lockOpenInvite(businessId, inviteId);
    if (!invite) throw new NotFoundError('Open invite', inviteId);
    return invite;
  }
}

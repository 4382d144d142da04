import { Injectable } from '@nestjs/common';
import { BlocksService } from '../blocks/blocks.service.js';
import { AccessEvents } from '../common/access/access-events.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../common/errors/api-error.js';
import type { UpdateAccessDto } from './dto/access.dto.js';
import type { MemberDto } from './dto/member.dto.js';
import { MembersRepository } from './members.repository.js';

class OwnerRequiredError extends ConflictError {
  constructor(businessId: string) {
    super('OWNER_REQUIRED', `Business ${businessId} needs an owner: transfer or delete it first`);
  }
}

@Injectable()
export class MembersService {
  constructor(
    private readonly accessEvents: AccessEvents,
    private readonly blocksService: BlocksService,
    private readonly database: Database,
    private readonly membersRepository: MembersRepository,
  ) {}

  listMembers(viewer: Member): Promise<MemberDto[]> {
    return this.membersRepository.listMembers(viewer);
  }

  updateMember(owner: Member, membershipId: string, changes: UpdateAccessDto): Promise<MemberDto> {
    return this.database.runInTransaction(async () => {
      const member = await this.lockMember(owner, membershipId);
      if (member.role === 'owner') throw new OwnerRequiredError(member.businessId);
      await this.membersRepository.updateAccess(member.businessId, member.userId, changes);
      await this.accessEvents.changes.publishEvent({ userId: member.userId });
      return { ...member, ...changes };
    });
  }

  revokeMember(owner: Member, membershipId: string): Promise<MemberDto> {
    return this.database.runInTransaction(async () => {
      const member = await this.lockMember(owner, membershipId);
      await this.endMembership(member.businessId, member.userId);
      return { ...member, status: 'revoked' };
    });
  }

  /** The user's bookings stay assigned to them until the owner reassigns them. */
  endMembership(businessId: string, userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const isRevoked = await this.membersRepository.revokeMembership(businessId, userId);
      if (!isRevoked) throw new OwnerRequiredError(businessId);
      await this.blocksService.removeMemberBlocks(businessId, userId);
      await this.accessEvents.changes.publishEvent({ userId });
    });
  }

  /** The previous owner becomes a guide, and keeps the website permission. */
  transferOwnership(owner: Member, membershipId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      // The guard's check is repeated under the row lock, so only one concurrent transfer succeeds.
      const isDemoted = await this.membersRepository.demoteOwner(owner.businessId, owner.userId);
      if (!isDemoted) throw new ForbiddenError(`User ${owner.userId} is no longer the owner`);
      const successor = await this.lockMember(owner, membershipId);
      await this.membersRepository.promoteToOwner(owner.businessId, successor.userId);
      await this.accessEvents.changes.publishEvent({ userId: owner.userId });
      await this.accessEvents.changes.publishEvent({ userId: successor.userId });
    });
  }

  /** Refuses a user who owns a business. */
  deleteUserMemberships(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      // Checking the deleted rows, not an earlier read, also covers a concurrent transfer.
      const memberships = await this.membersRepository.deleteUserMemberships(userId);
      for (const { businessId, role } of memberships) {
        if (role === 'owner') throw new OwnerRequiredError(businessId);
        await this.blocksService.removeMemberBlocks(businessId, userId);
      }
    });
  }

  private async lockMember(viewer: Member, membershipId: string): Promise<MemberDto> {
    const member = await this.membersRepository.lockMember(viewer, membershipId);
    if (!member) throw new NotFoundError('Membership', membershipId);
    return member;
  }
}

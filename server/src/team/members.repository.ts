import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import type { Role } from '../common/access/permissions.js';
import { Database } from '../common/database/database.js';
import type { AccessDto, UpdateAccessDto } from './dto/access.dto.js';
import type { MemberDto } from './dto/member.dto.js';

function selectActiveMembers(viewer: Member): Sql {
  return sql`
    SELECT membership.id, membership.business_id AS "businessId", users.id AS "userId",
      users.display_name AS "displayName",
      CASE WHEN ${hasPermission(viewer, 'manageTeam')} THEN users.email END AS email,
      membership.role, membership.can_edit_website AS "canEditWebsite", membership.status
    FROM memberships membership
    JOIN users ON users.id = membership.user_id
    WHERE membership.business_id = ${viewer.businessId} AND membership.status = 'active'`;
}

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  listMembers(viewer: Member): Promise<MemberDto[]> {
    return this.database.queryRows(sql`
      ${selectActiveMembers(viewer)}
      ORDER BY membership.role <> 'owner', membership.role, users.display_name, users.id`);
  }

  findMemberByEmail(viewer: Member, email: string): Promise<MemberDto | undefined> {
    return this.database.queryOptionalRow(sql`
      ${selectActiveMembers(viewer)} AND users.email = ${email}`);
  }

  lockMember(viewer: Member, membershipId: string): Promise<MemberDto | undefined> {
    return this.database.queryOptionalRow(sql`
      ${selectActiveMembers(viewer)} AND membership.id = ${membershipId}
      FOR NO KEY UPDATE OF membership`);
  }

  /** Creates the membership, or reactivates a revoked one. An active one is left unchanged. */
  async upsertMembership(businessId: string, userId: string, access: AccessDto): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO memberships (business_id, user_id, role, can_edit_website)
      VALUES (${businessId}, ${userId}, ${access.role}, ${access.canEditWebsite})
      ON CONFLICT (business_id, user_id) DO UPDATE
      SET role = excluded.role, can_edit_website = excluded.can_edit_website, status = 'active'
      WHERE memberships.status = 'revoked'`);
  }

  async updateAccess(businessId: string, userId: string, changes: UpdateAccessDto): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE memberships
      SET role = coalesce(${changes.role}, role),
        can_edit_website = coalesce(${changes.canEditWebsite}, can_edit_website)
      WHERE business_id = ${businessId} AND user_id = ${userId}`);
  }

  /** Returns false for the owner, whose membership is left unchanged. */
  async revokeMembership(businessId: string, userId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      UPDATE memberships SET status = 'revoked'
      WHERE business_id = ${businessId} AND user_id = ${userId} AND role <> 'owner'`);
    return rowCount > 0;
  }

  /** Makes the owner a guide. Returns false when `userId` is not the owner. */
  async demoteOwner(businessId: string, userId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      UPDATE memberships SET role = 'guide'
      WHERE business_id = ${businessId} AND user_id = ${userId} AND role = 'owner'`);
    return rowCount > 0;
  }

  async promoteToOwner(businessId: string, userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE memberships SET role = 'owner', can_edit_website = true
      WHERE business_id = ${businessId} AND user_id = ${userId}`);
  }

  /** Returns the deleted rows. */
  deleteUserMemberships(userId: string): Promise<{ businessId: string; role: Role }[]> {
    return this.database.queryRows(sql`
      DELETE FROM memberships WHERE user_id = ${userId}
      RETURNING business_id AS "businessId", role`);
  }
}

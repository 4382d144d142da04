import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { UpdateAccessDto } from './dto/access.dto.js';
import type { CreateInviteDto, InviteDto } from './dto/invite.dto.js';
import { matchPendingInvites } from './match-pending-invites.js';

export const INVITE_LIFETIME_DAYS = 14;

const INVITE_COLUMNS = sql`
  invite.id, invite.business_id AS "businessId", invite.email, invite.role,
  invite.can_edit_website AS "canEditWebsite", invite.expires_at AS "expiresAt",
  CASE WHEN invite.status = 'pending' AND invite.expires_at <= now() THEN 'expired'
    ELSE invite.status END AS status,
  (SELECT name FROM businesses WHERE id = invite.business_id) AS "businessName",
  (SELECT users.display_name FROM memberships membership
    JOIN users ON users.id = membership.user_id
    WHERE membership.business_id = invite.business_id AND membership.role = 'owner') AS "ownerName"`;

/** An open invite is one that the owner can resend, change or revoke. It may have expired. */
const IS_OPEN = sql`invite.status IN ('pending', 'declined')`;

@Injectable()
export class InvitesRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the open invite for the same email, and restarts its lifetime. */
  upsertInvite(businessId: string, fields: CreateInviteDto): Promise<InviteDto> {
    return this.database.queryRow(sql`
      INSERT INTO invites AS invite (business_id, email, role, can_edit_website, expires_at)
      VALUES (${businessId}, ${fields.email}, ${fields.role}, ${fields.canEditWebsite},
        now() + make_interval(hours => 24 * ${INVITE_LIFETIME_DAYS}))
      ON CONFLICT (business_id, email) WHERE ${IS_OPEN} DO UPDATE
      SET role = excluded.role, can_edit_website = excluded.can_edit_website,
        expires_at = excluded.expires_at, status = 'pending'
      RETURNING ${INVITE_COLUMNS}`);
  }

  listOpenInvites(businessId: string): Promise<InviteDto[]> {
    return this.database.queryRows(sql`
      SELECT ${INVITE_COLUMNS} FROM invites invite
      WHERE invite.business_id = ${businessId} AND ${IS_OPEN}
      ORDER BY invite.expires_at DESC, invite.email`);
  }

  listPendingInvites(email: string): Promise<InviteDto[]> {
    return this.database.queryRows(sql`
      SELECT ${INVITE_COLUMNS} FROM invites invite
      WHERE ${matchPendingInvites(email)}
      ORDER BY invite.expires_at DESC, invite.id`);
  }

  lockOpenInvite(businessId: string, inviteId: string): Promise<InviteDto | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${INVITE_COLUMNS} FROM invites invite
      WHERE invite.id = ${inviteId} AND invite.business_id = ${businessId} AND ${IS_OPEN}
      FOR UPDATE`);
  }

  lockReceivedInvite(email: string, inviteId: string): Promise<InviteDto | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${INVITE_COLUMNS} FROM invites invite
      WHERE invite.id = ${inviteId} AND invite.email = ${email}
      FOR UPDATE`);
  }

  updateInvite(
    { id, businessId }: InviteDto,
    changes: UpdateAccessDto & { status?: 'accepted' | 'declined' | 'revoked' },
  ): Promise<InviteDto> {
    return this.database.queryRow(sql`
      UPDATE invites invite
      SET role = coalesce(${changes.role}, role), status = coalesce(${changes.status}, status),
        can_edit_website = coalesce(${changes.canEditWebsite}, can_edit_website)
      WHERE invite.id = ${id} AND invite.business_id = ${businessId}
      RETURNING ${INVITE_COLUMNS}`);
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Role } from '../common/access/permissions.js';
import { Database } from '../common/database/database.js';

interface MembershipColumns {
  businessId: string;
  timeZone: string;
  role: Role;
  canEditWebsite: boolean;
}

type SessionRow = { userId: string; needsRenewal: boolean } & (
  MembershipColumns | { businessId: null }
);

const IDLE_TIMEOUT = sql`interval '90 days'`;

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(tokenHash: Buffer, userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO sessions (token_hash, user_id) VALUES (${tokenHash}, ${userId})`);
  }

  /** Loads a live session, with the user's active membership of `businessId` if there is one. */
  findSession(tokenHash: Buffer, businessId: string | null): Promise<SessionRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT session.user_id AS "userId",
        session.last_used_at < now() - interval '1 hour' AS "needsRenewal",
        business.id AS "businessId", business.time_zone AS "timeZone",
        membership.role, membership.can_edit_website AS "canEditWebsite"
      FROM sessions session
      LEFT JOIN memberships membership ON membership.user_id = session.user_id
        AND membership.business_id = ${businessId} AND membership.status = 'active'
      LEFT JOIN businesses business ON business.id = membership.business_id
      WHERE session.token_hash = ${tokenHash} AND session.last_used_at > now() - ${IDLE_TIMEOUT}`);
  }

  async renewSession(tokenHash: Buffer): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE sessions SET last_used_at = now() WHERE token_hash = ${tokenHash}`);
  }

  async deleteSession(tokenHash: Buffer): Promise<void> {
    await this.database.executeStatement(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
  }

  async deleteUserSessions(userId: string): Promise<void> {
    await this.database.executeStatement(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
  }

  async deleteOtherSessions(userId: string, tokenHash: Buffer): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM sessions WHERE user_id = ${userId} AND token_hash <> ${tokenHash}`);
  }
}

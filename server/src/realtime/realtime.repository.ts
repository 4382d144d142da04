import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { SocketAccess } from './rooms.js';

@Injectable()
export class RealtimeRepository {
  constructor(private readonly database: Database) {}

  listMemberships(userId: string): Promise<SocketAccess['memberships']> {
    return this.database.queryRows(sql`
      SELECT business_id AS "businessId", role FROM memberships
      WHERE user_id = ${userId} AND status = 'active'`);
  }

  /** A token identifies a device, so it is removed from whoever used that device before. */
  async updatePushToken(userId: string, pushToken: string | null): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET push_token = CASE WHEN id = ${userId} THEN ${pushToken} END
      WHERE id = ${userId} OR push_token = ${pushToken}`);
  }
}

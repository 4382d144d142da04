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
}

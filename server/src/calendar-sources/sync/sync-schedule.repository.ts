import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../../common/database/database.js';

export interface SourceKey {
  sourceId: string;
}

/** A claim advances `last_attempt_at`, so that concurrent callers never get the same source. */
@Injectable()
export class SyncScheduleRepository {
  constructor(private readonly database: Database) {}

  claimSource(sourceId: string): Promise<SourceKey[]> {
    return this.claimSources(sql`id = ${sourceId}`);
  }

  claimUserSources(userId: string): Promise<SourceKey[]> {
    return this.claimSources(sql`user_id = ${userId}`);
  }

  /** The caller runs once a minute, so a threshold of a full 15 minutes would poll every 16. */
  claimDueSources(): Promise<SourceKey[]> {
    return this.claimSources(sql`last_attempt_at < now() - interval '14 minutes 30 seconds'`);
  }

  claimStaleBusinessSources(businessId: string): Promise<SourceKey[]> {
    return this.claimSources(sql`
      last_attempt_at < now() - interval '2 minutes' AND user_id IN (
        SELECT user_id FROM memberships WHERE business_id = ${businessId} AND status = 'active'
      )`);
  }

  private claimSources(condition: Sql): Promise<SourceKey[]> {
    return this.database.queryRows(sql`
      UPDATE calendar_sources SET last_attempt_at = now()
      WHERE id IN (
        SELECT id FROM calendar_sources WHERE enabled AND ${condition} FOR NO KEY UPDATE SKIP LOCKED
      )
      RETURNING id AS "sourceId"`);
  }
}

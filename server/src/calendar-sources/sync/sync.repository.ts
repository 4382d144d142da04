import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import type { BusyPeriod } from '../busy-period.js';
import { SOURCE_COLUMNS } from '../calendar-sources.repository.js';
import type { CalendarSourceDto } from '../dto/calendar-source.dto.js';

export interface SyncAttempt extends CalendarSourceDto {
  startedAt: string;
}

/** Syncs of one source can overlap. The result of an earlier one never replaces that of a later. */
function matchCurrentAttempt({ id, startedAt }: SyncAttempt): Sql {
  return sql`id = ${id} AND enabled
    AND (finished_attempt_at IS NULL OR finished_attempt_at <= ${startedAt})`;
}

@Injectable()
export class SyncRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the source is deleted or switched off. */
  startAttempt(sourceId: string): Promise<SyncAttempt | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE calendar_sources SET last_attempt_at = now() WHERE id = ${sourceId} AND enabled
      RETURNING ${SOURCE_COLUMNS}, last_attempt_at AS "startedAt"`);
  }

  /** Returns whether `attempt` is still current. If so, the source's row is now locked. */
  async recordSuccess(attempt: SyncAttempt, busyTimeCount: number): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      UPDATE calendar_sources SET finished_attempt_at = ${attempt.startedAt}, last_sync_at = now(),
        busy_time_count = ${busyTimeCount},
        last_error = NULL, failing_since = NULL, has_failure_alert = false
      WHERE ${matchCurrentAttempt(attempt)}`);
    return rowCount > 0;
  }

  /** Writes only the difference, because most polls find a calendar unchanged. */
  async replaceBusyTimes(sourceId: string, periods: BusyPeriod[]): Promise<void> {
    await this.database.executeStatement(sql`
      WITH fetched AS (
        SELECT "externalId" AS external_id, "allDay" AS all_day,
          to_timestamp("startMs" / 1000) AS start_at, to_timestamp("endMs" / 1000) AS end_at
        FROM json_to_recordset(${JSON.stringify(periods)})
          AS ("externalId" text, "startMs" float8, "endMs" float8, "allDay" boolean)
      ), compared AS (
        SELECT stored.id AS stored_id, fetched.*
        FROM (SELECT * FROM busy_times WHERE source_id = ${sourceId}) stored
        FULL JOIN fetched USING (external_id, start_at, end_at, all_day)
      ), deleted AS (
        DELETE FROM busy_times
        WHERE id IN (SELECT stored_id FROM compared WHERE external_id IS NULL)
      )
      INSERT INTO busy_times (source_id, external_id, start_at, end_at, all_day)
      SELECT ${sourceId}, external_id, start_at, end_at, all_day
      FROM compared WHERE stored_id IS NULL`);
  }

  async recordFailure(attempt: SyncAttempt, lastError: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE calendar_sources SET finished_attempt_at = ${attempt.startedAt},
        last_error = ${lastError}, failing_since = coalesce(failing_since, ${attempt.startedAt})
      WHERE ${matchCurrentAttempt(attempt)}`);
  }

  /**
   * Returns the user's email if `source` has now failed for an hour. A user's Google calendars fail
   * together, so they share one alert. The minute's tolerance absorbs the jitter of the polls.
   */
  async raiseFailureAlert(source: CalendarSourceDto): Promise<string | undefined> {
    const row = await this.database.queryOptionalRow<{ email: string }>(sql`
      UPDATE calendar_sources SET has_failure_alert = true
      WHERE id IN (
        SELECT related.id FROM calendar_sources source
        JOIN calendar_sources related USING (user_id, kind)
        WHERE source.id = ${source.id} AND source.failing_since < now() - interval '59 minutes'
          AND (related.id = source.id OR kind = 'provider')
          AND related.failing_since IS NOT NULL AND NOT related.has_failure_alert
          AND NOT source.has_failure_alert
        ORDER BY related.id FOR NO KEY UPDATE OF related
      )
      RETURNING (SELECT email FROM users WHERE users.id = user_id)`);
    return row?.email;
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { CalendarSourceDto, UpdateCalendarSourceDto } from './dto/calendar-source.dto.js';
import type { GoogleCalendar } from './google/google-calendar-api.js';

export const SOURCE_COLUMNS = sql`
  id, user_id AS "userId", kind, external_calendar_id AS "externalCalendarId", url, name, enabled,
  time_zone AS "timeZone", ignore_free_all_day AS "ignoreFreeAllDay", last_sync_at AS "lastSyncAt",
  last_error AS "lastError", has_failure_alert AS "hasFailureAlert",
  enabled AND finished_attempt_at IS DISTINCT FROM last_attempt_at AS "isSyncing",
  busy_time_count AS "busyTimeCount"`;

@Injectable()
export class CalendarSourcesRepository {
  constructor(private readonly database: Database) {}

  listSources(userId: string): Promise<CalendarSourceDto[]> {
    const isPrimaryCalendar = sql`external_calendar_id IN (
      SELECT email FROM google_accounts WHERE user_id = ${userId}
    )`;
    return this.database.queryRows(sql`
      SELECT ${SOURCE_COLUMNS} FROM calendar_sources WHERE user_id = ${userId}
      ORDER BY kind, ${isPrimaryCalendar} DESC, lower(name), id`);
  }

  findSource(userId: string, sourceId: string): Promise<CalendarSourceDto | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${SOURCE_COLUMNS} FROM calendar_sources WHERE user_id = ${userId} AND id = ${sourceId}`);
  }

  insertFeed(member: Member, name: string, url: string): Promise<CalendarSourceDto> {
    return this.database.queryRow(sql`
      INSERT INTO calendar_sources (user_id, kind, name, url, time_zone)
      VALUES (${member.userId}, 'ical', ${name}, ${url}, ${member.timeZone})
      RETURNING ${SOURCE_COLUMNS}`);
  }

  /** Switching a source off also ends its current run of failures. */
  async updateSource(sourceId: string, changes: UpdateCalendarSourceDto): Promise<void> {
    const keepsFailure = changes.enabled !== false;
    await this.database.executeStatement(sql`
      UPDATE calendar_sources SET
        name = coalesce(${changes.name}, name),
        url = coalesce(${changes.url}, url),
        enabled = coalesce(${changes.enabled}, enabled),
        ignore_free_all_day = coalesce(${changes.ignoreFreeAllDay}, ignore_free_all_day),
        last_error = CASE WHEN ${keepsFailure} THEN last_error END,
        failing_since = CASE WHEN ${keepsFailure} THEN failing_since END,
        has_failure_alert = has_failure_alert AND ${keepsFailure}
      WHERE id = ${sourceId}`);
  }

  /** Known calendars keep their switches. Of the new ones, only the primary calendar is on. */
  async replaceGoogleSources(member: Member, calendars: GoogleCalendar[]): Promise<void> {
    await this.database.executeStatement(sql`
      WITH listed AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(calendars)})
          AS (id text, name text, "isPrimary" boolean)
      ), deleted AS (
        DELETE FROM calendar_sources
        WHERE user_id = ${member.userId} AND kind = 'provider'
          AND external_calendar_id NOT IN (SELECT id FROM listed)
      )
      INSERT INTO calendar_sources (user_id, kind, external_calendar_id, name, enabled, time_zone)
      SELECT ${member.userId}, 'provider', id, name, "isPrimary", ${member.timeZone} FROM listed
      WHERE EXISTS (SELECT FROM google_accounts WHERE user_id = ${member.userId})
      ON CONFLICT (user_id, external_calendar_id) DO UPDATE SET name = excluded.name`);
  }

  async deleteSource(sourceId: string): Promise<void> {
    await this.database.executeStatement(sql`DELETE FROM calendar_sources WHERE id = ${sourceId}`);
  }

  async deleteUserSources(userId: string, kind: CalendarSourceDto['kind']): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM calendar_sources WHERE user_id = ${userId} AND kind = ${kind}`);
  }
}

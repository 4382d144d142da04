import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Member } from '../../common/access/member.js';
import { Database } from '../../common/database/database.js';
import { selectOccupiedTimes } from '../../conflicts/select-occupied-times.js';
import type { ScheduleEntry } from './render-schedule.js';

interface ExportRow {
  token: string;
}

type ExportOwner = Pick<Member, 'userId' | 'businessId' | 'timeZone'>;

@Injectable()
export class CalendarExportRepository {
  constructor(private readonly database: Database) {}

  findExport({ businessId, userId }: Member): Promise<ExportRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT token FROM calendar_exports WHERE business_id = ${businessId} AND user_id = ${userId}`);
  }

  async insertMissingExport({ businessId, userId }: Member): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO calendar_exports (business_id, user_id) VALUES (${businessId}, ${userId})
      ON CONFLICT DO NOTHING`);
  }

  async deleteExport({ businessId, userId }: Member): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM calendar_exports WHERE business_id = ${businessId} AND user_id = ${userId}`);
  }

  findOwner(token: string): Promise<ExportOwner | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT user_id AS "userId", business_id AS "businessId", business.time_zone AS "timeZone"
      FROM calendar_exports
      JOIN memberships membership USING (business_id, user_id)
      JOIN businesses business ON business.id = business_id
      WHERE token = ${token} AND membership.status = 'active'`);
  }

  /** Imported busy times are left out, or they would circulate between platforms. */
  listEntries({ userId, businessId, timeZone }: ExportOwner): Promise<ScheduleEntry[]> {
    const occupiedTimes = selectOccupiedTimes({
      userId: sql`${userId}::uuid`,
      businessId: sql`${businessId}::uuid`,
      start: sql`(now() - interval '30 days')`,
      end: sql`'infinity'::timestamptz`,
    });
    return this.database.queryRows(sql`
      SELECT id, kind, start_at AS start, end_at AS end,
        start_at AT TIME ZONE ${timeZone} AS "localStart",
        end_at AT TIME ZONE ${timeZone} AS "localEnd"
      FROM (${occupiedTimes}) occupied
      WHERE kind <> 'busy'
      ORDER BY start_at, id`);
  }
}

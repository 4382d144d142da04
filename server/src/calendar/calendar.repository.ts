import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { convertDatesToSqlRange } from '../common/time/date-range.js';
import { selectOccupiedTimes } from '../conflicts/select-occupied-times.js';
import type { BusyTimeDto } from './dto/calendar.dto.js';

@Injectable()
export class CalendarRepository {
  constructor(private readonly database: Database) {}

  listBusyTimes(member: Member, dates: DateRangeQueryDto): Promise<BusyTimeDto[]> {
    const isOwn = sql`membership.user_id = ${member.userId}`;
    const occupiedTimes = selectOccupiedTimes({
      ...convertDatesToSqlRange(dates, member.timeZone),
      userId: sql`membership.user_id`,
      businessId: sql`membership.business_id`,
    });
    // The id is a digest, so that it reveals no id of another business.
    return this.database.queryRows(sql`
      SELECT md5(occupied.id::text || membership.user_id)::uuid AS id,
        membership.user_id AS "userId",
        CASE WHEN ${isOwn} THEN busy.source_id END AS "sourceId",
        CASE WHEN ${isOwn} THEN busy.external_id END AS "externalId",
        CASE WHEN occupied.kind = 'busy' AND ${isOwn} THEN occupied.label END AS "sourceName",
        occupied.start_at AS start, occupied.end_at AS end,
        occupied.start_at AT TIME ZONE ${member.timeZone} AS "localStart",
        occupied.end_at AT TIME ZONE ${member.timeZone} AS "localEnd",
        coalesce(busy.all_day, false) AS "allDay"
      FROM memberships membership
      CROSS JOIN LATERAL (${occupiedTimes}) occupied
      LEFT JOIN busy_times busy ON busy.id = occupied.id
      WHERE membership.business_id = ${member.businessId} AND membership.status = 'active'
        AND (${hasPermission(member, 'viewAllBookings')} OR ${isOwn})
        AND occupied.business_id IS DISTINCT FROM membership.business_id
      ORDER BY occupied.start_at`);
  }
}

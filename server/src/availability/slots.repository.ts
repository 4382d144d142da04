import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import type { MemberHoursDto, NextOpenDateDto } from './dto/slot.dto.js';
import { selectCandidates, selectOpenWindows, type SqlDateRange } from './select-open-windows.js';
import { FIRST_BOOKABLE_DATE, selectSlots } from './select-slots.js';

export interface OpenSlot {
  /** The first member who is free. */
  userId: string;
  /** The UTC instant of the slot. */
  start: string;
}

const FROM_ACTIVE_TRIPS = sql`
  FROM trips trip JOIN businesses business ON business.id = trip.business_id AND trip.active`;

function toSqlDateRange({ startDate, endDate }: DateRangeQueryDto): SqlDateRange {
  return { startDate: sql`${startDate}::date`, endDate: sql`${endDate}::date` };
}

@Injectable()
export class SlotsRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when `tripId` is not an active trip. */
  async listLocalStarts(tripId: string, dates: DateRangeQueryDto): Promise<string[] | undefined> {
    const row = await this.database.queryOptionalRow<{ localStarts: string[] }>(sql`
      SELECT to_json(ARRAY(
        SELECT to_char(local_start, 'YYYY-MM-DD"T"HH24:MI')
        FROM (${selectSlots(toSqlDateRange(dates))}) slot
        GROUP BY local_start ORDER BY local_start
      )) AS "localStarts"
      ${FROM_ACTIVE_TRIPS} WHERE trip.id = ${tripId}`);
    return row?.localStarts;
  }

  findOpenSlot(tripId: string, localStart: string): Promise<OpenSlot | undefined> {
    const date = sql`${localStart}::timestamp::date`;
    const memberSlots = selectSlots({ startDate: date, endDate: date }, sql`SELECT member.*`);
    return this.database.queryOptionalRow(sql`
      SELECT member.user_id AS "userId", slot.start_at AS start
      ${FROM_ACTIVE_TRIPS}
      CROSS JOIN LATERAL (${selectCandidates(sql`business.id`)}) member
      CROSS JOIN LATERAL (${memberSlots}) slot
      WHERE trip.id = ${tripId} AND slot.local_start = ${localStart}::timestamp
      ORDER BY member.hours_user_id IS NOT NULL, member.created_at, member.user_id
      LIMIT 1`);
  }

  /** Searches a week at a time, and stops at the first week that has a slot. */
  listNextOpenDates(businessId: string): Promise<NextOpenDateDto[]> {
    const startDate = sql`${FIRST_BOOKABLE_DATE} + week.day_offset`;
    return this.database.queryRows(sql`
      SELECT trip.id AS "tripId", trip.title, (
        SELECT first_slot.local_start::date
        FROM generate_series(0, business.max_advance_days, 7)
          WITH ORDINALITY AS week (day_offset, week_number)
        CROSS JOIN LATERAL (
          ${selectSlots({ startDate, endDate: sql`${startDate} + 6` })}
          ORDER BY local_start LIMIT 1
        ) first_slot
        ORDER BY week.week_number LIMIT 1
      ) AS "nextOpenDate"
      ${FROM_ACTIVE_TRIPS} WHERE business.id = ${businessId}
      ORDER BY trip.created_at`);
  }

  /** Counts the distinct start times of all active trips, in the `dayCount` days from today. */
  async countOpenTimes(businessId: string, dayCount: number): Promise<number> {
    const startDate = sql`(now() AT TIME ZONE business.time_zone)::date`;
    const endDate = sql`${startDate} + ${dayCount}::integer - 1`;
    const { count } = await this.database.queryRow<{ count: number }>(sql`
      SELECT count(DISTINCT slot.local_start)
      ${FROM_ACTIVE_TRIPS} CROSS JOIN LATERAL (${selectSlots({ startDate, endDate })}) slot
      WHERE business.id = ${businessId}`);
    return count;
  }

  listMemberHours(businessId: string, dates: DateRangeQueryDto): Promise<MemberHoursDto[]> {
    // The subqueries hide the dates from the planner, so that it reuses one plan for every range.
    const startDate = sql`(SELECT ${dates.startDate}::date)`;
    const endDate = sql`(SELECT ${dates.endDate}::date)`;
    return this.database.queryRows(sql`
      SELECT candidate.user_id AS "userId", to_json(ARRAY(
        SELECT json_build_object(
          'date', date, 'start', left(start_time::text, 5), 'end', left(end_time::text, 5)
        )
        FROM (${selectOpenWindows({ startDate, endDate })}) open_window
        ORDER BY date, start_time
      )) AS windows
      FROM (${selectCandidates(sql`${businessId}`)}) candidate
      ORDER BY candidate.created_at, candidate.user_id`);
  }
}

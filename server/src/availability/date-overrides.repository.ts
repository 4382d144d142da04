import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { convertDatesToSqlRange, type SqlRange } from '../common/time/date-range.js';
import { matchBookingsInRange } from '../conflicts/select-occupied-times.js';
import type { BookingCountDto, DateOverrideDto } from './dto/availability.dto.js';
import { type HoursScope, matchHoursScope } from './hours-scope.js';

function countBookings({ businessId, userId }: HoursScope, range: SqlRange): Sql {
  return sql`
    SELECT count(*) AS "bookingCount" FROM bookings booking
    WHERE booking.business_id = ${businessId} AND booking.status IN ('pending', 'confirmed')
      AND ${matchBookingsInRange(range)}
      AND (${userId}::uuid IS NULL OR ${userId} IN (booking.assigned_user_id, booking.mate_user_id))`;
}

function listOverrideColumns(scope: HoursScope): Sql {
  const range = {
    start: sql`(start_date::timestamp AT TIME ZONE ${scope.timeZone})`,
    end: sql`((end_date + 1)::timestamp AT TIME ZONE ${scope.timeZone})`,
  };
  return sql`id, start_date AS "startDate", end_date AS "endDate", windows,
    (${countBookings(scope, range)})`;
}

@Injectable()
export class DateOverridesRepository {
  constructor(private readonly database: Database) {}

  listCurrentOverrides(scope: HoursScope): Promise<DateOverrideDto[]> {
    return this.database.queryRows(sql`
      SELECT ${listOverrideColumns(scope)} FROM date_overrides
      WHERE ${matchHoursScope(scope)} AND end_date >= (now() AT TIME ZONE ${scope.timeZone})::date
      ORDER BY start_date, end_date DESC`);
  }

  findOverride(businessId: string, id: string): Promise<{ userId: string | null } | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT user_id AS "userId" FROM date_overrides
      WHERE id = ${id} AND business_id = ${businessId}`);
  }

  async existsOutsideScope(scope: HoursScope, id: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      SELECT FROM date_overrides WHERE id = ${id} AND NOT (${matchHoursScope(scope)})`);
    return rowCount > 0;
  }

  countBookings(scope: HoursScope, dates: DateRangeQueryDto): Promise<BookingCountDto> {
    const range = convertDatesToSqlRange(dates, scope.timeZone);
    return this.database.queryRow(countBookings(scope, range));
  }

  /** Replaces an override that has the same dates. */
  upsertOverride(
    scope: HoursScope,
    { id, startDate, endDate, windows }: Omit<DateOverrideDto, 'bookingCount'>,
  ): Promise<DateOverrideDto> {
    return this.database.queryRow(sql`
      INSERT INTO date_overrides (id, business_id, user_id, start_date, end_date, windows)
      VALUES (${id}, ${scope.businessId}, ${scope.userId}, ${startDate}, ${endDate},
        ${JSON.stringify(windows)})
      ON CONFLICT ON CONSTRAINT date_overrides_range_unique
        DO UPDATE SET id = excluded.id, windows = excluded.windows
      RETURNING ${listOverrideColumns(scope)}`);
  }

  async deleteOverride(scope: HoursScope, id: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM date_overrides WHERE id = ${id} AND ${matchHoursScope(scope)}`);
  }

  /** Returns whether there was an override that closed just this date. */
  async deleteClosedDate(scope: HoursScope, date: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      DELETE FROM date_overrides
      WHERE ${matchHoursScope(scope)} AND start_date = ${date} AND end_date = ${date}
        AND windows = '[]'`);
    return rowCount > 0;
  }
}

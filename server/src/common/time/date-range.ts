import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import sql, { type Sql } from 'sql-template-tag';
import type { DateRangeQueryDto } from '../dto/date-range-query.dto.js';
import { BadRequestError } from '../errors/api-error.js';

const MAX_RANGE_DAYS = 100;

/** SQL expressions for the bounds of a half-open `timestamptz` range. */
export interface SqlRange {
  start: Sql;
  end: Sql;
}

export function assertDateRange({ startDate, endDate }: DateRangeQueryDto): void {
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  if (dayCount < 1 || dayCount > MAX_RANGE_DAYS) {
    throw new BadRequestError(
      'INVALID_DATE_RANGE',
      `startDate ${startDate} to endDate ${endDate} must cover 1 to ${MAX_RANGE_DAYS} days`,
    );
  }
}

/** Converts inclusive local dates to the range from the first midnight to the one after the last. */
export function convertDatesToSqlRange(
  { startDate, endDate }: DateRangeQueryDto,
  timeZone: string,
): SqlRange {
  // As a subquery, each bound is converted once instead of once per row.
  return {
    start: sql`(SELECT ${startDate}::date::timestamp AT TIME ZONE ${timeZone})`,
    end: sql`(SELECT (${endDate}::date + 1)::timestamp AT TIME ZONE ${timeZone})`,
  };
}

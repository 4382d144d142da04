import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { InsightsDto, SourceCountsDto, TripTotalsDto } from './dto/insights.dto.js';

export type TripBookingCounts = SourceCountsDto & Pick<TripTotalsDto, 'tripId' | 'bookingCount'>;
export type TripRevenue = Omit<TripTotalsDto, 'bookingCount'>;
type PeriodSummary = Omit<InsightsDto, 'bookingCount' | 'revenue' | 'trips' | 'sourceCounts'>;

/** Days from today to a period's first day, and to the day after its last. */
interface Period {
  startOffset: number;
  endOffset: number;
}

function getCurrentPeriod(periodDays: number): Period {
  return { startOffset: 1 - periodDays, endOffset: 1 };
}

function selectDate({ timeZone }: Member, dayOffset: number): Sql {
  return sql`((now() AT TIME ZONE ${timeZone})::date + ${dayOffset}::integer)`;
}

function matchPeriod(column: Sql, member: Member, period: Period): Sql {
  const selectMidnight = (dayOffset: number): Sql =>
    sql`${selectDate(member, dayOffset)}::timestamp AT TIME ZONE ${member.timeZone}`;
  return sql`business_id = ${member.businessId}
    AND ${column} >= ${selectMidnight(period.startOffset)}
    AND ${column} < ${selectMidnight(period.endOffset)}`;
}

function matchCountedBookings(member: Member, period: Period): Sql {
  return sql`status IN ('completed', 'confirmed') AND ${matchPeriod(sql`created_at`, member, period)}`;
}

function matchCountedPayments(member: Member, period: Period): Sql {
  return sql`status = 'paid' AND ${matchPeriod(sql`paid_at`, member, period)}`;
}

function selectExportYears({ businessId, timeZone }: Member): Sql {
  const selectYear = (instant: Sql): Sql =>
    sql`date_part('year', ${instant} AT TIME ZONE ${timeZone})::integer`;
  return sql`
    SELECT generate_series(${selectYear(sql`max(latest)`)}, ${selectYear(sql`min(earliest)`)}, -1)
    FROM (
      SELECT min(start_at), max(start_at) FROM bookings WHERE business_id = ${businessId}
      UNION ALL
      SELECT min(paid_at), max(paid_at) FROM payments
      WHERE business_id = ${businessId} AND status = 'paid'
    ) AS activity (earliest, latest)`;
}

/** Each method covers the `periodDays` days that end with today. */
@Injectable()
export class InsightsRepository {
  constructor(private readonly database: Database) {}

  /** Lists the trips that were booked. */
  listBookingCounts(member: Member, periodDays: number): Promise<TripBookingCounts[]> {
    return this.database.queryRows(sql`
      SELECT trip_id AS "tripId", count(*) AS "bookingCount",
        count(*) FILTER (WHERE source = 'public_site') AS "publicSite",
        count(*) FILTER (WHERE source = 'app_quick') AS "appQuick",
        count(*) FILTER (WHERE source = 'external') AS external
      FROM bookings WHERE ${matchCountedBookings(member, getCurrentPeriod(periodDays))}
      GROUP BY trip_id`);
  }

  /** Lists every trip, in order of title. */
  listRevenues(member: Member, periodDays: number): Promise<TripRevenue[]> {
    return this.database.queryRows(sql`
      WITH totals AS MATERIALIZED (
        SELECT trip_id, sum(amount) AS revenue FROM payments
        WHERE ${matchCountedPayments(member, getCurrentPeriod(periodDays))}
        GROUP BY trip_id
      )
      SELECT trip.id AS "tripId", trip.title, coalesce(totals.revenue, 0) AS revenue
      FROM trips trip LEFT JOIN totals ON totals.trip_id = trip.id
      WHERE trip.business_id = ${member.businessId}
      ORDER BY trip.title`);
  }

  getPeriodSummary(member: Member, periodDays: number): Promise<PeriodSummary> {
    const { startOffset } = getCurrentPeriod(periodDays);
    const previousPeriod = { startOffset: startOffset - periodDays, endOffset: startOffset };
    const startDate = selectDate(member, startOffset);
    const endDate = selectDate(member, 0);
    return this.database.queryRow(sql`
      SELECT ${periodDays}::integer AS "periodDays", ${startDate} AS "startDate",
        ${endDate} AS "endDate", ARRAY(${selectExportYears(member)}) AS "exportYears",
        json_build_object(
          'bookingCount',
          (SELECT count(*) FROM bookings WHERE ${matchCountedBookings(member, previousPeriod)}),
          'revenue', (
            SELECT coalesce(sum(amount), 0) FROM payments
            WHERE ${matchCountedPayments(member, previousPeriod)}
          )
        ) AS previous,
        coalesce(sum(views), 0) AS "reportViews", coalesce(sum(shares), 0) AS "reportShares"
      FROM report_daily_counts
      WHERE business_id = ${member.businessId} AND date BETWEEN ${startDate} AND ${endDate}`);
  }
}

import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { InsightsDto } from './dto/insights.dto.js';

function selectExportYears(businessId: Sql, timeZone: string): Sql {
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

@Injectable()
export class InsightsRepository {
  constructor(private readonly database: Database) {}

  /** One statement, so that all figures come from the same snapshot. */
  getInsights(member: Member, periodDays: number): Promise<InsightsDto> {
    const { timeZone } = member;
    // Subqueries hide the parameters from the planner, so that it plans this statement only once.
    const businessId = sql`(SELECT ${member.businessId}::uuid)`;
    const getDate = (dayOffset: number): Sql =>
      sql`(SELECT (now() AT TIME ZONE ${timeZone})::date + ${dayOffset}::integer)`;
    const matchPeriod = (column: Sql, endOffset: number): Sql => sql`
      business_id = ${businessId}
      AND ${column} >= (SELECT ${getDate(endOffset - periodDays)}::timestamp AT TIME ZONE ${timeZone})
      AND ${column} < (SELECT ${getDate(endOffset)}::timestamp AT TIME ZONE ${timeZone})`;
    const fromBookings = (endOffset: number): Sql => sql`
      FROM bookings
      WHERE status IN ('confirmed', 'completed') AND ${matchPeriod(sql`created_at`, endOffset)}`;
    const fromPayments = (endOffset: number): Sql => sql`
      FROM payments WHERE status = 'paid' AND ${matchPeriod(sql`paid_at`, endOffset)}`;
    // Days from today to the midnight that ends each period.
    const currentEnd = 1;
    const previousEnd = currentEnd - periodDays;

    return this.database.queryRow(sql`
      WITH booking_counts AS (
        SELECT trip_id, source, count(*) AS booking_count ${fromBookings(currentEnd)}
        GROUP BY trip_id, source
      ), trip_totals AS (
        SELECT trip_id AS "tripId", (SELECT title FROM trips WHERE id = trip_id),
          sum(booking_count) AS "bookingCount", sum(revenue) AS revenue
        FROM (
          SELECT trip_id, booking_count, 0 AS revenue FROM booking_counts
          UNION ALL
          SELECT booking.trip_id, 0, sum(payment.amount)
          FROM (SELECT booking_id, amount ${fromPayments(currentEnd)}) payment
          -- A full join cannot be a nested loop, which would look up one booking per payment.
          FULL JOIN (SELECT id, trip_id FROM bookings WHERE business_id = ${businessId}) booking
            ON booking.id = payment.booking_id
          GROUP BY booking.trip_id HAVING sum(payment.amount) > 0
        ) activity
        GROUP BY trip_id
      )
      SELECT ${periodDays}::integer AS "periodDays",
        ${getDate(previousEnd)} AS "startDate", ${getDate(0)} AS "endDate", totals.*, reports.*,
        json_build_object(
          'bookingCount', (SELECT count(*) ${fromBookings(previousEnd)}),
          'revenue', (SELECT coalesce(sum(amount), 0) ${fromPayments(previousEnd)})
        ) AS previous,
        to_json(sources) AS "sourceCounts",
        ARRAY(${selectExportYears(businessId, timeZone)}) AS "exportYears"
      FROM (
        SELECT coalesce(sum("bookingCount"), 0) AS "bookingCount",
          coalesce(sum(revenue), 0) AS revenue,
          coalesce(
            json_agg(trip_totals ORDER BY revenue DESC, "bookingCount" DESC, title), '[]'
          ) AS trips
        FROM trip_totals
      ) totals, (
        SELECT coalesce(sum(booking_count) FILTER (WHERE source = 'public_site'), 0) AS "publicSite",
          coalesce(sum(booking_count) FILTER (WHERE source = 'app_quick'), 0) AS "appQuick",
          coalesce(sum(booking_count) FILTER (WHERE source = 'external'), 0) AS external
        FROM booking_counts
      ) sources, (
        SELECT coalesce(sum(views), 0) AS "reportViews", coalesce(sum(shares), 0) AS "reportShares"
        FROM report_daily_counts
        WHERE business_id = ${businessId} AND date BETWEEN ${getDate(previousEnd)} AND ${getDate(0)}
      ) reports`);
  }
}

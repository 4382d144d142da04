import sql, { type Sql } from 'sql-template-tag';
import { selectOccupiedTimes } from '../conflicts/select-occupied-times.js';
import { selectCandidates, selectOpenWindows, type SqlDateRange } from './select-open-windows.js';

const EARLIEST_START = sql`(now() + make_interval(hours => business.min_notice_hours))`;

/** The first date outside the notice period, for the table alias `business`. */
export const FIRST_BOOKABLE_DATE = sql`(${EARLIEST_START} AT TIME ZONE business.time_zone)::date`;
const LAST_BOOKABLE_DATE = sql`
  (now() AT TIME ZONE business.time_zone)::date + business.max_advance_days`;

/** The start instants that the candidate's occupied time rules out, as one multirange. */
const BLOCKED_STARTS = sql`
  SELECT coalesce(range_agg(CASE kind
    WHEN 'booking' THEN tstzrange(start_at - terms.duration - terms.buffer, end_at + terms.buffer, '()')
    ELSE tstzrange(start_at - terms.duration, end_at, '()')
  END), '{}')
  FROM (${selectOccupiedTimes({
    userId: sql`candidate.user_id`,
    businessId: sql`business.id`,
    start: sql`bounds.start_at`,
    end: sql`bounds.end_at`,
  })}) occupied_time`;

/** The trip's departure times inside `open_window`, or every hour from its start. */
const DEPARTURES = sql`
  SELECT open_window.date + departure_time AS local_start
  FROM unnest(terms.departure_times) AS departure_time
  WHERE terms.departure_times <> '{}' AND departure_time >= open_window.start_time
  UNION ALL
  SELECT generate_series(
    open_window.date + open_window.start_time,
    open_window.latest_start AT TIME ZONE business.time_zone,
    '1 hour'
  )
  WHERE terms.departure_times = '{}'`;

/**
 * The single definition of a bookable time, for the table aliases `trip` and `business`. It both
 * offers slots and validates requests. A slot needs one free member among `candidates`.
 * `OFFSET 0` stops PostgreSQL from inlining a subquery, which would repeat its zone conversions.
 *
 * Columns: local_start, start_at.
 */
export function selectSlots(
  { startDate, endDate }: SqlDateRange,
  candidates: Sql = selectCandidates(sql`business.id`),
): Sql {
  return sql`
    SELECT departure.local_start, departure.start_at
    FROM (
      SELECT greatest(${startDate}, ${FIRST_BOOKABLE_DATE}) AS start_date,
        least(${endDate}, ${LAST_BOOKABLE_DATE}) AS end_date,
        ${EARLIEST_START} AS earliest_start,
        make_interval(mins => round(trip.duration_hours * 60)::integer) AS duration,
        make_interval(mins => business.buffer_minutes) AS buffer,
        trip.departure_times::time[] AS departure_times
      OFFSET 0
    ) terms
    CROSS JOIN LATERAL (
      SELECT terms.start_date::timestamp AT TIME ZONE business.time_zone - terms.buffer AS start_at,
        (terms.end_date + 1)::timestamp AT TIME ZONE business.time_zone + terms.buffer AS end_at
      WHERE terms.start_date <= terms.end_date
      OFFSET 0
    ) bounds
    CROSS JOIN LATERAL (
      -- Members who share a window share its departures, so each is converted only once.
      SELECT date, start_time, end_time,
        (date + end_time) AT TIME ZONE business.time_zone - terms.duration AS latest_start,
        array_agg(candidate.blocked_starts) AS blocked_starts
      FROM (
        SELECT candidate.*, (${BLOCKED_STARTS}) AS blocked_starts
        FROM (${candidates}) candidate
        OFFSET 0
      ) candidate
      CROSS JOIN LATERAL (${selectOpenWindows({
        startDate: sql`terms.start_date`,
        endDate: sql`terms.end_date`,
      })}) open_window
      GROUP BY date, start_time, end_time
      OFFSET 0
    ) open_window
    CROSS JOIN LATERAL (
      SELECT local_start, local_start AT TIME ZONE business.time_zone AS start_at
      FROM (${DEPARTURES}) departure
      OFFSET 0
    ) departure
    WHERE departure.start_at BETWEEN terms.earliest_start AND open_window.latest_start
      AND NOT departure.start_at <@ ALL (open_window.blocked_starts)
      -- A local time that daylight saving skips does not survive the round trip.
      AND departure.start_at AT TIME ZONE business.time_zone = departure.local_start`;
}

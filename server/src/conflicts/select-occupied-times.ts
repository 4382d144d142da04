import sql, { type Sql } from 'sql-template-tag';
import type { SqlRange } from '../common/time/date-range.js';

interface OccupiedTimesScope extends SqlRange {
  userId: Sql;
  /** The business whose team-wide blocks apply. */
  businessId: Sql;
}

/** A condition on the table alias `booking`. The lower bound on start_at limits the index scan. */
export function matchBookingsInRange({ start, end }: SqlRange): Sql {
  return sql`booking.start_at > ${start} - interval '24 hours'
    AND booking.start_at < ${end} AND booking.end_at > ${start}`;
}

/**
 * The single definition of a person's occupied time: their pending and confirmed bookings in any
 * business, as guide or mate, their blocks, and the busy times of their enabled calendars.
 *
 * Columns: kind, id, business_id, start_at, end_at, label (a block's reason or a calendar's name).
 */
export function selectOccupiedTimes(scope: OccupiedTimesScope): Sql {
  const { userId, businessId, start, end } = scope;
  const selectBookings = (userColumn: Sql): Sql => sql`
    SELECT 'booking' AS kind, booking.id, booking.business_id, booking.start_at, booking.end_at,
      NULL::text AS label
    FROM bookings booking
    WHERE ${userColumn} = ${userId} AND booking.status IN ('pending', 'confirmed')
      AND ${matchBookingsInRange(scope)}`;
  const selectBlocks = (ownerCondition: Sql): Sql => sql`
    SELECT 'block', block.id, block.business_id, block.start_at, block.end_at, block.reason
    FROM blocks block
    WHERE ${ownerCondition} AND block.end_at > ${start} AND block.start_at < ${end}`;

  return sql`
    ${selectBookings(sql`booking.assigned_user_id`)}
    UNION ALL ${selectBookings(sql`booking.mate_user_id`)}
    UNION ALL ${selectBlocks(sql`block.user_id = ${userId}`)}
    UNION ALL ${selectBlocks(sql`block.user_id IS NULL AND block.business_id = ${businessId}`)}
    UNION ALL
    SELECT 'busy', busy.id, NULL, busy.start_at, busy.end_at, source.name
    FROM calendar_sources source
    JOIN busy_times busy ON busy.source_id = source.id
    WHERE source.user_id = ${userId} AND source.enabled
      AND tstzrange(busy.start_at, busy.end_at) && tstzrange(${start}, ${end})`;
}

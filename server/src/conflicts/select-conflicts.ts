import sql, { type Sql } from 'sql-template-tag';
import { matchVisibleBookings } from '../common/access/booking-visibility.js';
import { hasPermission, type Actor } from '../common/access/member.js';
import type { SqlRange } from '../common/time/date-range.js';
import { selectOccupiedTimes } from './select-occupied-times.js';

/** SQL expressions that describe an existing or proposed booking. */
interface ConflictSubject extends SqlRange {
  bookingId: Sql;
  businessId: Sql;
  /** A `uuid[]`. */
  userIds: Sql;
}

/** Describes the row of `bookings` that has the table alias `subject`. */
export const STORED_SUBJECT: ConflictSubject = {
  bookingId: sql`subject.id`,
  businessId: sql`subject.business_id`,
  userIds: sql`array_remove(ARRAY[subject.assigned_user_id, subject.mate_user_id], NULL)`,
  start: sql`subject.start_at`,
  end: sql`subject.end_at`,
};

/** Selects the occupied times that overlap a booking, with `user_id` as an extra column. */
export function selectOverlaps(subject: ConflictSubject): Sql {
  return sql`
    SELECT DISTINCT ON (occupied.id) occupied.*, assignee.user_id
    FROM unnest(${subject.userIds}) AS assignee (user_id)
    CROSS JOIN LATERAL (
      ${selectOccupiedTimes({ ...subject, userId: sql`assignee.user_id` })}
    ) occupied
    WHERE occupied.id <> ${subject.bookingId}`;
}

/**
 * Selects the overlaps of a booking as `actor` may see them. Columns: start_at, end_at, and
 * conflict (a ConflictDto as JSON). What the actor may not see becomes an anonymous busy time.
 */
export function selectConflicts(actor: Actor, subject: ConflictSubject): Sql {
  const isOwn = sql`overlap.user_id = ${actor.userId}`;
  const isVisibleBlock = sql`overlap.kind = 'block' AND overlap.business_id = ${actor.businessId}
    AND (${hasPermission(actor, 'viewAllBookings')} OR ${isOwn})`;
  const formatLocalTime = (column: Sql): Sql =>
    sql`to_char(${column} AT TIME ZONE ${actor.timeZone}, 'YYYY-MM-DD"T"HH24:MI')`;

  return sql`
    SELECT overlap.start_at, overlap.end_at, json_build_object(
      'kind', CASE WHEN booking.id IS NOT NULL OR ${isVisibleBlock} THEN overlap.kind ELSE 'busy' END,
      'id', CASE WHEN ${isVisibleBlock} THEN overlap.id ELSE booking.id END,
      'title', CASE
        WHEN ${isVisibleBlock} OR (overlap.kind = 'busy' AND ${isOwn}) THEN overlap.label
        ELSE coalesce(booking.contact_name, guest.name)
      END,
      'tripId', booking.trip_id,
      'userId', overlap.user_id,
      'localStart', ${formatLocalTime(sql`overlap.start_at`)},
      'localEnd', ${formatLocalTime(sql`overlap.end_at`)}
    ) AS conflict
    FROM (${selectOverlaps(subject)}) overlap
    LEFT JOIN bookings booking
      ON overlap.kind = 'booking' AND booking.id = overlap.id AND ${matchVisibleBookings(actor)}
    LEFT JOIN guests guest ON guest.id = booking.guest_id`;
}

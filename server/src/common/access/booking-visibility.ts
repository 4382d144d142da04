import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Actor } from './member.js';

/** A condition on the table alias `booking`: the user is its guide or its mate. */
export function matchAssignee(userId: Actor['userId']): Sql {
  // Without coalesce, the planner expects a user's share of all bookings rather than of one
  // business's, and sorts every row instead of reading an index in order.
  return sql`coalesce(${userId}::uuid IN (booking.assigned_user_id, booking.mate_user_id), false)`;
}

/** A condition on the table alias `booking`: the bookings that `actor` may see. */
export function matchVisibleBookings(actor: Actor): Sql {
  const isInBusiness = sql`booking.business_id = ${actor.businessId}`;
  return hasPermission(actor, 'viewAllBookings')
    ? isInBusiness
    : sql`(${isInBusiness} AND ${matchAssignee(actor.userId)})`;
}

/**
 * Selects the `id` and `guest_id` of every booking assigned to `actor`. Unlike `matchAssignee`, it
 * does not read the other bookings of the business.
 */
export function selectAssignedBookings({ businessId, userId }: Actor): Sql {
  const selectBookings = (userColumn: Sql): Sql =>
    sql`SELECT id, guest_id, business_id FROM bookings WHERE ${userColumn} = ${userId}`;
  return sql`
    SELECT id, guest_id FROM (
      ${selectBookings(sql`assigned_user_id`)} UNION ALL ${selectBookings(sql`mate_user_id`)} OFFSET 0
    ) booking
    WHERE business_id = ${businessId}`;
}

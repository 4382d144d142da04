import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Actor } from './member.js';

/** A condition on the table alias `booking`: the bookings that `actor` may see. */
export function matchVisibleBookings(actor: Actor): Sql {
  const isInBusiness = sql`booking.business_id = ${actor.businessId}`;
  return hasPermission(actor, 'viewAllBookings')
    ? isInBusiness
    : sql`(${isInBusiness}
        AND ${actor.userId}::uuid IN (booking.assigned_user_id, booking.mate_user_id))`;
}

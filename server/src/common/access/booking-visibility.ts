import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from './member.js';

/** A condition on the table alias `booking`: the bookings that `member` may see. */
export function matchVisibleBookings(member: Member): Sql {
  const isInBusiness = sql`booking.business_id = ${member.businessId}`;
  return hasPermission(member, 'viewAllBookings')
    ? isInBusiness
    : sql`(${isInBusiness}
        AND ${member.userId}::uuid IN (booking.assigned_user_id, booking.mate_user_id))`;
}

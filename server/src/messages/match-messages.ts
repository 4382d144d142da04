import sql, { type Sql } from 'sql-template-tag';
import { matchVisibleBookings } from '../common/access/booking-visibility.js';
import { hasPermission, type Member } from '../common/access/member.js';

/** A condition on the alias `message`, of `messages` or `unread_messages`: what `member` may see. */
export function matchVisibleMessages(member: Member): Sql {
  const isInBusiness = sql`message.business_id = ${member.businessId}`;
  if (hasPermission(member, 'viewAllBookings')) return isInBusiness;
  return sql`${isInBusiness} AND message.booking_id IN (
    SELECT booking.id FROM bookings booking WHERE ${matchVisibleBookings(member)}
  )`;
}

/** A condition on the alias `message`: each word of `search` starts a word of its body. */
export function matchMessageSearch(businessId: string, search: string): Sql {
  return sql`message.search_words @@ (SELECT to_search_query(${search}, ${businessId}))`;
}

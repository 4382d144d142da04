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

/** A condition on the alias `message`: its body has every word of `search`, the last as a prefix. */
export function matchMessageSearch(search: string): Sql {
  const words = sql`plainto_tsquery('simple', normalize_search_text(${search}))::text`;
  return sql`to_tsvector('simple', normalize_search_text(message.body))
    @@ (SELECT (nullif(${words}, '') || ':*')::tsquery)`;
}

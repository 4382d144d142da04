import sql, { type Sql } from 'sql-template-tag';

const PHONE_NUMBER_PATTERN = /^[\d\s()+./-]+$/;
const NATIONAL_NUMBER_LENGTH = 10;

/** Selects the ids of the guests whose name, email or phone number contains `search`. */
export function selectMatchingGuestIds(businessId: string, search: string): Sql {
  // Only the last digits are compared, so that a country code in `search` does not matter.
  const digits = PHONE_NUMBER_PATTERN.test(search)
    ? search.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH)
    : '';
  return sql`SELECT guest.id FROM guests guest WHERE guest.business_id = ${businessId} AND (
    strpos(guest.search_name, (SELECT normalize_search_text(${search}))) > 0
    OR strpos(guest.email, ${search.toLowerCase()}) > 0
    OR strpos(guest.phone_digits, ${digits || null}) > 0
  )`;
}

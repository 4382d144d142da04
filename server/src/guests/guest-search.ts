import sql, { type Sql } from 'sql-template-tag';

const PHONE_NUMBER_PATTERN = /^[\d\s()+./\p{Dash}]+$/u;
const NATIONAL_NUMBER_LENGTH = 10;

/** A condition on the table alias `guest`: its name, email or phone number contains `search`. */
export function matchGuestSearch(search: string): Sql {
  // Only the last digits are compared, so that a country code in `search` does not matter.
  const digits = PHONE_NUMBER_PATTERN.test(search)
    ? search.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH)
    : '';
  return sql`strpos(guest.search_text, (SELECT normalize_search_text(${digits || search}))) > 0`;
}

export function selectMatchingGuestIds(businessId: string, search: string): Sql {
  return sql`SELECT guest.id FROM guests guest
    WHERE guest.business_id = ${businessId} AND ${matchGuestSearch(search)}`;
}

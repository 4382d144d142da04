import sql, { type Sql } from 'sql-template-tag';

/** Identifies one set of weekly rules and date overrides. */
export interface HoursScope {
  businessId: string;
  timeZone: string;
  /** A guide's id, or null for the business's hours. */
  userId: string | null;
}

/** A condition on `availability_rules` or `date_overrides`. */
export function matchHoursScope({ businessId, userId }: HoursScope): Sql {
  return sql`business_id = ${businessId} AND user_id IS NOT DISTINCT FROM ${userId}::uuid`;
}

import sql, { type Sql } from 'sql-template-tag';

/** SQL expressions for an inclusive range of local dates. */
export interface SqlDateRange {
  startDate: Sql;
  endDate: Sql;
}

/**
 * Selects the members who take public bookings: the owner once the business has any hours, and each
 * guide who has weekly rules.
 *
 * Columns: business_id, user_id, hours_user_id (the `user_id` of their rules), created_at.
 */
export function selectCandidates(businessId: Sql): Sql {
  const hoursUserId = sql`CASE WHEN membership.role = 'guide' THEN membership.user_id END`;
  return sql`
    SELECT membership.business_id, membership.user_id, ${hoursUserId} AS hours_user_id,
      membership.created_at
    FROM memberships membership
    WHERE membership.business_id = ${businessId} AND membership.status = 'active'
      AND membership.role <> 'mate'
      AND (
        EXISTS (
          SELECT FROM availability_rules rule
          WHERE rule.business_id = membership.business_id
            AND rule.user_id IS NOT DISTINCT FROM ${hoursUserId}
        )
        OR EXISTS (
          SELECT FROM date_overrides override
          WHERE override.business_id = membership.business_id AND membership.role = 'owner'
            AND override.user_id IS NULL AND override.windows <> '[]'
        )
      )`;
}

/**
 * The single definition of open hours, for the `selectCandidates` row with the alias `candidate`.
 * An override replaces a date's weekly rules, and the shortest one wins where several cover the
 * date. A date that the business closed is closed for every member.
 *
 * Columns: date, start_time, end_time.
 */
export function selectOpenWindows({ startDate, endDate }: SqlDateRange): Sql {
  const fromOverrides = sql`FROM date_overrides override
    WHERE override.business_id = candidate.business_id
      AND override.end_date >= ${startDate} AND override.start_date <= ${endDate}
      AND (override.user_id IS NULL OR override.user_id = candidate.hours_user_id)`;
  const firstDayOffset = sql`(rule.weekday + 7 - date_part('dow', ${startDate})::integer) % 7`;

  return sql`
    WITH special_days AS MATERIALIZED (
      SELECT DISTINCT ON (date) date, windows
      FROM (
        -- The shortest override of the business, and of the member, on each date.
        SELECT DISTINCT ON (date, user_id) user_id, windows, ${startDate} + generate_series(
          greatest(override.start_date, ${startDate}) - ${startDate},
          least(override.end_date, ${endDate}) - ${startDate}
        ) AS date
        ${fromOverrides}
        ORDER BY date, user_id, override.end_date - override.start_date, override.start_date DESC
      ) shortest
      WHERE user_id IS NOT DISTINCT FROM candidate.hours_user_id OR windows = '[]'
      ORDER BY date, user_id NULLS FIRST
    )
    SELECT * FROM (
      SELECT ${startDate} + generate_series(${firstDayOffset}, ${endDate} - ${startDate}, 7) AS date,
        rule.start_time, rule.end_time
      FROM availability_rules rule
      WHERE rule.business_id = candidate.business_id
        AND rule.user_id IS NOT DISTINCT FROM candidate.hours_user_id
    ) weekly_window
    WHERE date <> ALL (ARRAY(SELECT date FROM special_days))
    UNION ALL
    SELECT day.date, special.start, special.end
    FROM special_days day, jsonb_to_recordset(day.windows) AS special (start time, "end" time)`;
}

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
  const selectOverrideWindows = (hoursUserId: Sql): Sql => sql`(
    SELECT override.windows FROM overrides override
    WHERE override.user_id IS NOT DISTINCT FROM ${hoursUserId}
      AND day.date BETWEEN override.start_date AND override.end_date
    ORDER BY override.end_date - override.start_date, override.start_date DESC
    LIMIT 1
  )`;

  // MATERIALIZED reads each table once, instead of once per date.
  return sql`
    WITH overrides AS MATERIALIZED (
      SELECT * FROM date_overrides override
      WHERE override.business_id = candidate.business_id
        AND override.end_date >= ${startDate} AND override.start_date <= ${endDate}
    ), rules AS MATERIALIZED (
      SELECT rule.weekday, rule.start_time, rule.end_time FROM availability_rules rule
      WHERE rule.business_id = candidate.business_id
        AND rule.user_id IS NOT DISTINCT FROM candidate.hours_user_id
    ), days AS MATERIALIZED (
      SELECT day.date, date_part('dow', day.date)::integer AS weekday,
        ${selectOverrideWindows(sql`candidate.hours_user_id`)} AS override_windows
      FROM (SELECT ${startDate} + generate_series(0, ${endDate} - ${startDate})) AS day (date)
      WHERE candidate.hours_user_id IS NULL
        OR ${selectOverrideWindows(sql`NULL`)} IS DISTINCT FROM '[]'
    )
    SELECT day.date, rule.start_time, rule.end_time
    FROM days day JOIN rules rule USING (weekday)
    WHERE day.override_windows IS NULL
    UNION ALL
    SELECT day.date, special.start, special.end
    FROM days day, jsonb_to_recordset(day.override_windows) AS special (start time, "end" time)
    WHERE day.override_windows IS NOT NULL`;
}

import sql, { type Sql } from 'sql-template-tag';

/** A condition on the table alias `invite`: the invites that `email` can still answer. */
export function matchPendingInvites(email: Sql | string): Sql {
  return sql`invite.email = ${email} AND invite.status = 'pending' AND invite.expires_at > now()`;
}

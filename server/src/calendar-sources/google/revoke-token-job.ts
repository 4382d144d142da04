import type { JobDefinition } from '../../common/jobs/job-definition.js';

/** The retries end within a minute, because a late revocation would also end a new connection. */
export const REVOKE_TOKEN_JOB: JobDefinition<{ encryptedRefreshToken: string }> = {
  name: 'revoke_google_token',
  maxAttempts: 4,
};

import type { JobDefinition } from '../../common/jobs/job-definition.js';

/** A failed sync is not retried as a job, because the next poll repeats it. */
export const SYNC_SOURCE_JOB: JobDefinition<{ sourceId: string }> = {
  name: 'sync_calendar_source',
  maxAttempts: 1,
  getKey: ({ sourceId }) => `sync_calendar_source:${sourceId}`,
};

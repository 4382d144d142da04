import type { JobDefinition } from '../../common/jobs/job-definition.js';

export const DELIVER_MESSAGE_JOB: JobDefinition<{ messageId: string }> = {
  name: 'deliver_message',
};

import type { JobDefinition } from '../common/jobs/job-definition.js';

/** A rendered email. It is plain data, so that it can be a job's payload. */
export interface Email {
  to: string;
  senderName: string;
  subject: string;
  html: string;
  text: string;
}

export const SEND_EMAIL_JOB: JobDefinition<Email> = { name: 'send_email' };

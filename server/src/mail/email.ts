import type { JobDefinition } from '../common/jobs/job-definition.js';

export interface EmailAttachment {
  filename: string;
  contentType: string;
  content: string;
}

/** The parts of an email other than its recipient and content. */
export interface EmailOptions {
  replyTo?: string;
  /** Message ids include their angle brackets. */
  messageId?: string;
  inReplyTo?: string;
  references?: string[];
  headers?: Record<string, string>;
  attachments?: EmailAttachment[];
}

/** A rendered email. It is plain data, so that it can be a job's payload. */
export interface Email extends EmailOptions {
  to: string;
  senderName: string;
  subject: string;
  html: string;
  text: string;
}

export const SEND_EMAIL_JOB: JobDefinition<Email> = { name: 'send_email' };

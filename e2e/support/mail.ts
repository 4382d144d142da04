import { expect } from '@playwright/test';
import { MAIL_INBOX_URL } from './environment';

interface ReceivedEmail {
  to: { address: string }[];
  replyTo?: { address: string }[];
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

export async function listEmails(recipient: string, subject: RegExp) {
  const emails = (await (await fetch(`${MAIL_INBOX_URL}/api/email`)).json()) as ReceivedEmail[];
  return emails.filter((email) => email.to[0].address === recipient && subject.test(email.subject));
}

export async function waitForEmail(recipient: string, subject: RegExp) {
  await expect.poll(() => listEmails(recipient, subject)).not.toHaveLength(0);
  const emails = await listEmails(recipient, subject);
  return emails[emails.length - 1];
}

export async function readEmailedCode(recipient: string, subject: RegExp) {
  return (await waitForEmail(recipient, subject)).subject.slice(-6);
}

import type { EmailContent } from '../mail/layout/email-content.js';
import { CODE_LIFETIME_MINUTES, type CodePurpose } from './email-codes.repository.js';

const HEADINGS: Record<CodePurpose, string> = {
  verify_email: 'Verify your email',
  reset_password: 'Reset your password',
};

export function buildCodeEmail(purpose: CodePurpose, code: string): EmailContent {
  return {
    senderName: 'Skiffbook',
    subject: `${HEADINGS[purpose]}: ${code}`,
    heading: HEADINGS[purpose],
    paragraphs: [
      `Enter this code in the Skiffbook app. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    footnote: 'If you didn’t ask for this code, you can ignore this email.',
  };
}

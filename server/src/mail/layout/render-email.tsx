import { render } from 'preact-render-to-string';
import type { Email } from '../email.js';
import type { EmailContent } from './email-content.js';
import { EmailLayout } from './email-layout.js';

export function renderEmail(to: string, content: EmailContent): Email {
  const textBlocks = [content.heading, ...content.paragraphs, content.code, content.footnote];
  return {
    to,
    senderName: content.senderName,
    subject: content.subject,
    html: `<!doctype html>${render(<EmailLayout content={content} />)}`,
    text: textBlocks.filter(Boolean).join('\n\n'),
  };
}

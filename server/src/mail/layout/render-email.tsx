import { render } from 'preact-render-to-string';
import type { Email, EmailOptions } from '../email.js';
import type { EmailContent } from './email-content.js';
import { EmailLayout } from './email-layout.js';

function omitEmptyParts(content: EmailContent): EmailContent {
  return {
    ...content,
    details: content.details?.filter((detail) => detail.value),
    sections: content.sections?.filter((section) => section.text),
  };
}

function renderText(content: EmailContent): string {
  const { details = [], action, sections = [] } = content;
  const blocks = [
    content.heading,
    ...content.paragraphs,
    content.code,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    ...sections.map(({ title, text }) => `${title}\n${text}`),
    content.footnote,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderEmail(to: string, content: EmailContent, options: EmailOptions = {}): Email {
  const visibleContent = omitEmptyParts(content);
  return {
    ...options,
    to,
    senderName: content.senderName,
    subject: content.subject,
    html: `<!doctype html>${render(<EmailLayout content={visibleContent} />)}`,
    text: renderText(visibleContent),
  };
}

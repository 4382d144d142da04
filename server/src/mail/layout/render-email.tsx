import { render } from 'preact-render-to-string';
import { NO_BREAK_SPACE } from '../../common/format/format-time.js';
import type { Email, EmailOptions } from '../email.js';
import type { EmailContent, EmailDetail } from './email-content.js';
import { EmailLayout } from './email-layout.js';

function omitEmptyParts(content: EmailContent): EmailContent {
  return {
    ...content,
    detailGroups: content.detailGroups?.map((details) => details.filter(({ value }) => value)),
    sections: content.sections?.filter((section) => section.text),
  };
}

function renderDetailText({ label, value, note }: EmailDetail): string {
  return note ? `${label}: ${value} (${note})` : `${label}: ${value}`;
}

function renderText(content: EmailContent): string {
  const { detailGroups = [], action, sections = [] } = content;
  const blocks = [
    content.heading,
    ...content.paragraphs,
    content.code,
    ...detailGroups.map((details) => details.map(renderDetailText).join('\n')),
    action && `${action.label}: ${action.url}`,
    ...sections.map(({ title, text }) => `${title}\n${text}`),
    content.footnote,
  ];
  // With plain spaces, a search of the mailbox finds a date or time as it is typed.
  return blocks.filter(Boolean).join('\n\n').replaceAll(NO_BREAK_SPACE, ' ');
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

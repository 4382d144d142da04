import { expect, it } from 'vitest';
import type { EmailContent } from './email-content.js';
import { renderEmail } from './render-email.js';

function renderContent(overrides: Partial<EmailContent>) {
  return renderEmail('dana@example.com', {
    senderName: 'Pine Island Charters',
    subject: 'Your trip',
    paragraphs: [],
    footnote: 'Reply to answer.',
    ...overrides,
  });
}

it('renders the line breaks of an escaped paragraph as br elements', () => {
  const { html } = renderContent({ paragraphs: ['Dock <B>\nBring a hat'] });

  expect(html).toContain('>Dock &lt;B><br/>Bring a hat</p>');
});

it('renders a detail and its note on one line of the text part, with plain spaces', () => {
  const detail = { label: 'Time', value: '7:00\u00A0AM', note: 'Eastern Time' };

  const { text } = renderContent({ detailGroups: [[detail]] });

  expect(text).toBe('Time: 7:00 AM (Eastern Time)\n\nReply to answer.');
});

it('omits a detail without a value and a section without text', () => {
  const { text } = renderContent({
    detailGroups: [[{ label: 'Phone', value: null }]],
    sections: [{ title: 'Meeting point', text: null }],
  });

  expect(text).toBe('Reply to answer.');
});

it('overrides the inline colors in a dark color scheme', () => {
  expect(renderContent({}).html).toContain(
    '@media (prefers-color-scheme:dark){.body{background-color:#0B1220!important;',
  );
});

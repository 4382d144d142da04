import type { Email } from '../../mail/email.js';
import { renderEmail } from '../../mail/layout/render-email.js';

export function renderFailureEmail(to: string, sourceName: string, lastError: string): Email {
  return renderEmail(to, {
    senderName: 'Skiffbook',
    subject: `${sourceName} has stopped syncing`,
    heading: 'A calendar needs your attention',
    paragraphs: [
      `We haven’t been able to read ${sourceName} for an hour. Its earlier busy times still count, but guests could book over anything added since.`,
    ],
    sections: [
      { title: 'What went wrong', text: lastError },
      { title: 'Where to fix it', text: 'Open Skiffbook and tap Fix on the alert on Home.' },
    ],
    footnote: 'We keep trying every 15 minutes, and won’t email you about this again.',
  });
}

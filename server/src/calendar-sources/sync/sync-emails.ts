import { formatCount } from '../../common/format/format-count.js';
import { formatDate, formatTime } from '../../common/format/format-time.js';
import type { ConflictingBooking } from '../../conflicts/conflict-alerts.repository.js';
import type { Email } from '../../mail/email.js';
import { renderEmail } from '../../mail/layout/render-email.js';

export function renderConflictEmail(to: string, bookings: ConflictingBooking[]): Email {
  return renderEmail(to, {
    senderName: 'Skiffbook',
    subject: `Calendar conflict with ${formatCount(bookings.length, 'booking')}`,
    heading: 'You may be double-booked',
    paragraphs: [
      'A connected calendar now shows busy time on top of what’s booked below. Nothing has been cancelled.',
      'Open Skiffbook to reschedule the trip, or move the event on the other calendar.',
    ],
    details: bookings.map(({ guestName, tripTitle, localStart }) => ({
      label: `${formatDate(localStart)}, ${formatTime(localStart)}`,
      value: `${guestName} · ${tripTitle}`,
    })),
    footnote: 'We email you once about each new conflict.',
  });
}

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

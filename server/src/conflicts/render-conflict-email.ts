import { formatCount } from '../common/format/format-count.js';
import { formatDateTime } from '../common/format/format-time.js';
import type { Email } from '../mail/email.js';
import { renderEmail } from '../mail/layout/render-email.js';
import type { ConflictingBooking } from './conflict-alerts.repository.js';

export function renderConflictEmail(to: string, bookings: ConflictingBooking[]): Email {
  return renderEmail(to, {
    senderName: 'Skiffbook',
    subject: `Calendar conflict with ${formatCount(bookings.length, 'booking')}`,
    heading: 'You may be double-booked',
    paragraphs: [
      'Blocked time or an event on a connected calendar now overlaps what’s booked below. Nothing has been canceled.',
      'Open Skiffbook to reschedule the trip, or move what overlaps it.',
    ],
    sections: bookings.map(({ guestName, tripTitle, localStart }) => ({
      title: formatDateTime(localStart),
      text: `${guestName} · ${tripTitle}`,
    })),
    footnote: 'We email you once about each new conflict.',
  });
}

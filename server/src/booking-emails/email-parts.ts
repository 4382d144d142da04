import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { formatCount } from '../common/format/format-count.js';
import { formatDate, formatFullDate, formatTimeRange } from '../common/format/format-time.js';
import { getTimeZoneName } from '../common/time/get-time-zone-name.js';
import type { EmailBody, EmailContent, EmailDetail } from '../mail/layout/email-content.js';
import { buildCoverUrl } from '../site/assets/cover-source.js';

/** `Half-Day Inshore on Fri, Mar 12` */
export function describeTrip(booking: GuestBooking): string {
  return `${booking.tripTitle} on ${formatDate(booking.localStart)}`;
}

/** Lists the rows that identify a booking. */
export function listTripDetails(booking: GuestBooking): EmailDetail[] {
  const timeZoneName = getTimeZoneName(booking.business.timeZone);
  return [
    { label: 'Trip', value: booking.tripTitle },
    { label: 'Date', value: formatFullDate(booking.localStart) },
    { label: 'Time', value: formatTimeRange(booking), note: timeZoneName },
    { label: 'Party', value: formatCount(booking.partySize, 'guest') },
  ];
}

export function buildTripCoverUrl({ coverImage, coverScene, url }: GuestBooking): string {
  return buildCoverUrl({ image: coverImage, scene: coverScene }, url);
}

export function addGuestSender({ business }: GuestBooking, body: EmailBody): EmailContent {
  const phoneLine = business.contactPhone ? `\nOr call ${business.contactPhone}.` : '';
  const footnote = `Questions or changes? Reply to this email.${phoneLine}`;
  return { ...body, senderName: business.name, footnote };
}

export function addCrewSender({ business }: GuestBooking, body: EmailBody): EmailContent {
  const footnote = `Skiffbook sent this because you’re on the ${business.name} team. Message guests from the app: a reply to this email doesn’t reach them.`;
  return { ...body, senderName: business.name, footnote };
}

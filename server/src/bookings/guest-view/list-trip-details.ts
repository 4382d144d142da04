import { formatCount } from '../../common/format/format-count.js';
import { formatLocal, formatTime } from '../../common/format/format-time.js';
import { getTimeZoneName } from '../../common/time/get-time-zone-name.js';
import type { EmailDetail } from '../../mail/layout/email-content.js';
import type { GuestBooking } from './guest-booking.js';

/** `7:00 AM – 11:00 AM`, or `9:00 PM – 1:00 AM next day` */
export function formatTimeRange({ localStart, localEnd }: GuestBooking): string {
  const endsNextDay = localEnd.slice(0, 10) !== localStart.slice(0, 10);
  return `${formatTime(localStart)} – ${formatTime(localEnd)}${endsNextDay ? ' next day' : ''}`;
}

/** Lists the rows that identify a booking in an email. */
export function listTripDetails(booking: GuestBooking): EmailDetail[] {
  const timeZoneName = getTimeZoneName(booking.business.timeZone);
  return [
    { label: 'Trip', value: booking.tripTitle },
    { label: 'Date', value: formatLocal(booking.localStart, 'EEE, MMM d, yyyy') },
    { label: 'Time', value: `${formatTimeRange(booking)}\n${timeZoneName}` },
    { label: 'Party', value: formatCount(booking.partySize, 'guest') },
  ];
}

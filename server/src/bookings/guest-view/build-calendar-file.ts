import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { BookingStatus } from '../dto/booking.dto.js';
import type { GuestBooking } from './guest-booking.js';

export const CALENDAR_FILE_NAME = 'trip.ics';
export const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8; method=PUBLISH';

const EVENT_STATUSES: Partial<Record<BookingStatus, ICalEventStatus>> = {
  pending: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

export function buildCalendarFile(booking: GuestBooking): string {
  const event = {
    // A calendar replaces an event that has the same id and a lower sequence number.
    id: booking.id,
    sequence: Math.max(0, differenceInSeconds(new Date(), booking.createdAt)),
    start: new Date(booking.start),
    end: new Date(booking.end),
    status: EVENT_STATUSES[booking.status] ?? ICalEventStatus.CONFIRMED,
    summary: `${booking.tripTitle} with ${booking.business.name}`,
    location: booking.meetingPoint,
    description: [booking.guestInstructions, booking.url].filter(Boolean).join('\n\n'),
    url: booking.url,
  };
  const calendar = ical({
    prodId: { company: 'Skiffbook', product: 'Bookings' },
    method: ICalCalendarMethod.PUBLISH,
    events: [event],
  });
  // RFC 5545 ends every line with CRLF, and the library omits the last one.
  return `${calendar.toString()}\r\n`;
}

import type { Rates } from '../trips/calculate-price.js';
import type { BookingSource, BookingStatus } from './dto/booking.dto.js';

/** How long a public request holds its time without an answer. */
export const REQUEST_LIFETIME_HOURS = 48;

export interface Assignees {
  assignedUserId: string;
  mateUserId: string | null;
}

/** What was booked, when, and at what price. */
export interface BookingTerms extends Rates {
  tripId: string;
  start: string;
  end: string;
  partySize: number;
  totalPrice: number;
  depositDue: number;
}

/** A row of `bookings`, as the services read and write it. */
export interface BookingRecord extends Assignees, BookingTerms {
  id: string;
  businessId: string;
  guestId: string;
  amountPaid: number;
  source: BookingSource;
  status: BookingStatus;
  contactName: string | null;
  contactPhone: string | null;
  notes: string | null;
  createdBy: string | null;
}

export function listAssigneeIds({ assignedUserId, mateUserId }: Assignees): string[] {
  return mateUserId ? [assignedUserId, mateUserId] : [assignedUserId];
}

/** An active booking occupies its assignees' time. */
export function isActiveBooking({ status }: { status: BookingStatus }): boolean {
  return status === 'pending' || status === 'confirmed';
}

export function hasEnded({ end }: { end: string }): boolean {
  return Date.parse(end) <= Date.now();
}

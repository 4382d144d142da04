import type { JobDefinition } from '../common/jobs/job-definition.js';

/** What happened to a booking. The job reads everything else when it runs. */
export type BookingEvent =
  | { type: 'requested' | 'booked' | 'confirmed' | 'declined' | 'expired' }
  | { type: 'cancelled'; wasConfirmed: boolean }
  | { type: 'rescheduled' | 'reminder_due'; start: string }
  | { type: 'link_opened' | 'paid'; paymentId: string };

export interface BookingEmailPayload {
  businessId: string;
  bookingId: string;
  event: BookingEvent;
}

export interface CrewEmailPayload extends BookingEmailPayload {
  /** Null addresses the owner. */
  userId: string | null;
}

export const GUEST_EMAIL_JOB: JobDefinition<BookingEmailPayload> = { name: 'email_booking_guest' };

export const CREW_EMAIL_JOB: JobDefinition<CrewEmailPayload> = { name: 'email_booking_crew' };

import { buildCodeEmail } from '../../src/auth/build-code-email.js';
import type { BookingEvent } from '../../src/booking-emails/booking-event.js';
import { buildCrewEmail } from '../../src/booking-emails/build-crew-email.js';
import { buildGuestEmail } from '../../src/booking-emails/build-guest-email.js';
import { addGuestSender } from '../../src/booking-emails/email-parts.js';
import type { GuestBooking, GuestPayment } from '../../src/bookings/guest-view/guest-booking.js';
import { SyncError } from '../../src/calendar-sources/sync-error.js';
import { renderFailureEmail } from '../../src/calendar-sources/sync/render-failure-email.js';
import { renderConflictEmail } from '../../src/conflicts/render-conflict-email.js';
import type { Email } from '../../src/mail/email.js';
import type { EmailContent } from '../../src/mail/layout/email-content.js';
import { renderEmail } from '../../src/mail/layout/render-email.js';
import { buildMessageEmail } from '../../src/messages/outbound/build-message-email.js';
import { buildReviewInvitation } from '../../src/reviews/build-review-invitation.js';
import {
  buildAssignedEmail,
  buildUnassignedEmail,
} from '../../src/team/build-assignment-emails.js';
import { buildInviteEmail } from '../../src/team/build-invite-email.js';
import { OPEN_LINK } from './sample-booking.js';

type BookingState = Partial<GuestBooking>;
type EventSamples = Record<string, [BookingEvent, BookingState]>;

const RECIPIENT = 'casey@example.com';
const PAYMENT: GuestPayment = { ...OPEN_LINK, status: 'paid', paidDate: '2027-03-01' };

const PENDING: BookingState = { status: 'pending' };
const CANCELLED: BookingState = { status: 'cancelled' };
const DEPOSIT_DUE: BookingState = { payments: [OPEN_LINK] };
const DEPOSIT_PAID: BookingState = { amountPaid: 12_500, payments: [PAYMENT] };
const BALANCE_DUE: BookingState = {
  amountPaid: 12_500,
  payments: [PAYMENT, { ...OPEN_LINK, id: 'balance', purpose: 'balance', amount: 37_500 }],
};
const PAID_LATE: BookingState = {
  ...CANCELLED,
  amountPaid: 12_500,
  payments: [{ ...PAYMENT, isLate: true }],
};
const LONG_NAMES: BookingState = {
  ...DEPOSIT_DUE,
  tripTitle: 'Overnight Swordfish and Yellowfin Charter',
  guestName: 'Maximiliana Featherstonehaugh-Villanueva',
  guestEmail: 'maximiliana.featherstonehaugh@example.com',
  localStart: '2027-09-29T22:30',
  localEnd: '2027-09-30T10:30',
};

const GUEST_SAMPLES: EventSamples = {
  'guest-request': [{ type: 'requested' }, PENDING],
  'guest-confirmation': [{ type: 'confirmed' }, DEPOSIT_PAID],
  'guest-confirmation-deposit-due': [{ type: 'booked' }, DEPOSIT_DUE],
  'guest-long-names': [{ type: 'booked' }, LONG_NAMES],
  'guest-reschedule': [{ type: 'rescheduled', start: '' }, DEPOSIT_PAID],
  'guest-reminder': [{ type: 'reminder_due', start: '' }, DEPOSIT_PAID],
  'guest-cancellation': [
    { type: 'cancelled', wasConfirmed: true },
    { ...DEPOSIT_PAID, ...CANCELLED },
  ],
  'guest-declined': [{ type: 'declined' }, CANCELLED],
  'guest-expired': [{ type: 'expired' }, CANCELLED],
  'guest-deposit-link': [
    { type: 'link_opened', paymentId: 'deposit' },
    { ...DEPOSIT_DUE, ...PENDING },
  ],
  'guest-balance-link': [{ type: 'link_opened', paymentId: 'balance' }, BALANCE_DUE],
  'guest-receipt': [{ type: 'paid', paymentId: 'deposit' }, DEPOSIT_PAID],
  'guest-receipt-late': [{ type: 'paid', paymentId: 'deposit' }, PAID_LATE],
};

const CREW_SAMPLES: EventSamples = {
  'crew-request': [{ type: 'requested' }, PENDING],
  'crew-booking': [{ type: 'booked' }, DEPOSIT_DUE],
  'crew-long-names': [{ type: 'booked' }, LONG_NAMES],
  'crew-confirmation': [{ type: 'confirmed' }, DEPOSIT_DUE],
  'crew-reschedule': [{ type: 'rescheduled', start: '' }, DEPOSIT_PAID],
  'crew-cancellation': [{ type: 'cancelled', wasConfirmed: true }, CANCELLED],
  'crew-declined': [{ type: 'declined' }, CANCELLED],
  'crew-expired': [{ type: 'expired' }, CANCELLED],
  'crew-payment': [{ type: 'paid', paymentId: 'deposit' }, DEPOSIT_PAID],
  'crew-payment-late': [{ type: 'paid', paymentId: 'deposit' }, PAID_LATE],
};

function buildEventContents(
  booking: GuestBooking,
  samples: EventSamples,
  buildContent: (booking: GuestBooking, event: BookingEvent) => EmailContent,
): Record<string, EmailContent> {
  return Object.fromEntries(
    Object.entries(samples).map(([name, [event, state]]) => [
      name,
      buildContent({ ...booking, ...state }, event),
    ]),
  );
}

/** Renders every email that the server sends, by name. */
export function renderSampleEmails(booking: GuestBooking): Record<string, Email> {
  const businessName = booking.business.name;
  const contents = {
    ...buildEventContents(booking, GUEST_SAMPLES, (sample, event) =>
      addGuestSender(sample, buildGuestEmail(sample, event)),
    ),
    ...buildEventContents(booking, CREW_SAMPLES, buildCrewEmail),
    'guest-review-invitation': addGuestSender(booking, buildReviewInvitation(booking)),
    'crew-assigned': buildAssignedEmail(booking, 'mate'),
    'crew-unassigned': buildUnassignedEmail(booking),
    invite: buildInviteEmail({
      businessName,
      ownerName: booking.guideName,
      role: 'mate',
      email: RECIPIENT,
    }),
    'verification-code': buildCodeEmail('verify_email', '482913'),
    'reset-code': buildCodeEmail('reset_password', '482913'),
  };
  const message = {
    ...booking,
    businessName,
    guestEmail: RECIPIENT,
    senderName: booking.guideName,
    emailMessageId: '<sample@skiffbook.test>',
    body: 'Hi Dana,\n\nThe wind drops on Friday, so we’ll start on the outer flats.\n\nSam',
  };
  return {
    ...Object.fromEntries(
      Object.entries(contents).map(([name, content]) => [name, renderEmail(RECIPIENT, content)]),
    ),
    'guest-message': buildMessageEmail(message, [], 'reply.skiffbook.test'),
    'calendar-conflict': renderConflictEmail(RECIPIENT, [booking, { ...booking, ...LONG_NAMES }]),
    'sync-failure': renderFailureEmail(
      RECIPIENT,
      'FishingBooker',
      new SyncError('LINK_REFUSED').message,
    ),
  };
}

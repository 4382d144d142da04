import { type Currency, formatMoney } from '../../common/format/format-money.js';
import type { BookingAmounts } from '../../payments/calculate-amount-due.js';
import type { PaymentDto } from '../../payments/dto/payment.dto.js';
import type { StoredImage } from '../../photos/stored-image.js';
import type { CoverScene } from '../../trips/dto/trip.dto.js';
import type { Assignees } from '../booking-record.js';
import type { BookingSource, BookingStatus } from '../dto/booking.dto.js';

export interface GuestBookingBusiness extends Currency {
  name: string;
  slug: string;
  timeZone: string;
  contactPhone: string | null;
  contactEmail: string | null;
  cancellationPolicy: string | null;
  paymentInstructions: string | null;
  paymentUrl: string | null;
  paymentAccountId: string | null;
}

export interface GuestPayment extends Pick<
  PaymentDto,
  'id' | 'amount' | 'method' | 'status' | 'purpose' | 'isLate'
> {
  /** The date of `paidAt` in the business time zone. */
  paidDate: string | null;
  checkoutUrl: string | null;
}

/** A booking as emails and the guest's booking page show it. It holds none of the guide's notes. */
export interface GuestBooking extends Assignees, BookingAmounts {
  id: string;
  businessId: string;
  business: GuestBookingBusiness;
  tripId: string;
  tripTitle: string;
  coverScene: CoverScene;
  coverImage: StoredImage | null;
  meetingPoint: string | null;
  guestInstructions: string | null;
  guideName: string;
  guestId: string;
  /** For a public booking, the name and phone are the submitted ones, never the stored Guest's. */
  guestName: string;
  guestPhone: string | null;
  /** The stored address, for delivery. A guest page must not show it. */
  guestEmail: string | null;
  start: string;
  end: string;
  localStart: string;
  localEnd: string;
  partySize: number;
  /** Oldest first. */
  payments: GuestPayment[];
  source: BookingSource;
  status: BookingStatus;
  createdAt: string;
  replyToken: string;
  accessToken: string;
  /** The absolute address of the guest's booking page. */
  url: string;
  /** The absolute address of the business's website. */
  websiteUrl: string;
}

export function getPayment(booking: GuestBooking, paymentId: string): GuestPayment {
  const payment = booking.payments.find(({ id }) => id === paymentId);
  if (!payment) throw new Error(`Booking ${booking.id} has no payment ${paymentId}`);
  return payment;
}

/** `$125 deposit` */
export function describeLink({ business }: GuestBooking, link: GuestPayment): string {
  return `${formatMoney(link.amount, business)} ${link.purpose}`;
}

export function findOpenLink(booking: GuestBooking): GuestPayment | undefined {
  return booking.payments.find((payment) => payment.status === 'open');
}

/** Whether the latest link expired with no link or payment after it. */
export function hasExpiredLink(booking: GuestBooking): boolean {
  return booking.payments.at(-1)?.status === 'expired';
}

export function isUnansweredRequest({ status, source, payments }: GuestBooking): boolean {
  return status === 'pending' && source === 'public_site' && payments.length === 0;
}

import { ConflictDto } from '../../conflicts/dto/conflict.dto.js';
import { AmountDueDto, PaymentDto } from '../../payments/dto/payment.dto.js';
import { PartyPriceDto } from '../../trips/dto/trip.dto.js';

export const BOOKING_STATUSES = [
  'pending',
  'confirmed',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export type BookingSource = 'app_quick' | 'public_site' | 'external';

export const BOOKING_ACTIONS = [
  'confirm',
  'cancel',
  'complete',
  'markNoShow',
  'edit',
  'assign',
  'recordPayment',
  'sendPaymentLink',
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export class BookingDto {
  id: string;
  businessId: string;
  tripId: string;
  tripTitle: string;
  guestId: string;
  guestName: string;
  guestPhone: string | null;
  guestEmail: string | null;
  /** The owner or guide who runs the trip. */
  assignedUserId: string;
  mateUserId: string | null;
  start: string;
  end: string;
  /** `start` in the business time zone, such as `2027-03-12T07:00`. */
  localStart: string;
  localEnd: string;
  partySize: number;
  totalPrice: number;
  depositDue: number;
  amountPaid: number;
  source: BookingSource;
  status: BookingStatus;
  notes: string | null;
  /** Null for a booking that a guest made. */
  createdBy: string | null;
  createdAt: string;
  /** What the member may do with the booking now. */
  allowedActions: BookingAction[];
}

export class BookingDetailDto extends BookingDto {
  assignedUserName: string;
  mateUserName: string | null;
  /** 1 for the guest's first trip. */
  guestTripNumber: number;
  /** Prices at the rates stored on the booking. */
  pricesByPartySize: PartyPriceDto[];
  /** The guest's private booking page. */
  guestPageUrl: string;
  /** What a payment link asks for: the deposit still due, else the balance. */
  amountDue: AmountDueDto;
  payments: PaymentDto[];
  conflicts: ConflictDto[];
}

export class BookingPageDto {
  items: BookingDto[];
  nextCursor: string | null;
}

import { findOpenLink, type GuestBooking } from '../../bookings/guest-view/guest-booking.js';

export interface CheckoutState {
  /** The server has a payment provider. */
  isOffered: boolean;
  /** The provider has just failed to create a checkout. */
  isUnavailable: boolean;
  /** The link whose checkout the guest returns from. */
  paidLinkId: string | undefined;
}

export interface PaymentProps {
  booking: GuestBooking;
  checkout: CheckoutState;
}

/** Whether the guest is back from a checkout whose notification has not arrived yet. */
export function isPaymentProcessing({ booking, checkout }: PaymentProps): boolean {
  const link = findOpenLink(booking);
  return checkout.isOffered && link !== undefined && link.id === checkout.paidLinkId;
}

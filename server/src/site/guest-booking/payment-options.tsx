import {
  alertCircle,
  cardOutline,
  hourglassOutline,
  openOutline,
  walletOutline,
} from 'ionicons/icons';
import type { VNode } from 'preact';
import {
  findOpenLink,
  type GuestBookingBusiness,
} from '../../bookings/guest-view/guest-booking.js';
import { formatMoney } from '../../common/format/format-money.js';
import { Icon } from '../components/icon.js';
import { Notice } from '../components/notice.js';
import { isPaymentProcessing, type PaymentProps } from './checkout-state.js';

function OwnerInstructions({
  business,
  amount,
}: {
  business: GuestBookingBusiness;
  amount: string;
}): VNode {
  const { name, paymentInstructions, paymentUrl } = business;
  const instructions =
    paymentInstructions ?? (!paymentUrl && `Contact ${name} to arrange payment.`);
  return (
    <>
      {instructions && (
        <Notice tone="info" icon={walletOutline}>
          <p class="multiline">{instructions}</p>
        </Notice>
      )}
      {paymentUrl && (
        <a class="button" href={paymentUrl} rel="noreferrer">
          <Icon icon={openOutline} />
          Pay {amount} online
        </a>
      )}
      <p class="caption">Your payment shows here once {name} marks it received.</p>
    </>
  );
}

/** The ways to pay the booking's open link. */
export function PaymentOptions({ booking, checkout }: PaymentProps): VNode | null {
  const link = findOpenLink(booking);
  if (!link) return null;
  const amount = formatMoney(link.amount, booking.business);
  if (!checkout.isOffered) return <OwnerInstructions business={booking.business} amount={amount} />;
  if (isPaymentProcessing({ booking, checkout })) {
    return (
      <Notice tone="info" icon={hourglassOutline}>
        Your payment is being confirmed. <a href={`?paid=${link.id}`}>Check again</a>
      </Notice>
    );
  }
  const hasFailedAttempt = booking.payments.at(-2)?.status === 'failed';
  const errorMessage = checkout.isUnavailable
    ? 'Card payment isn’t available right now. Try again in a few minutes.'
    : hasFailedAttempt && 'Your last payment didn’t go through. Try again, or use another card.';
  return (
    <form class="stack" method="post" action={`/bookings/${booking.accessToken}/checkout`}>
      {errorMessage && (
        <Notice tone="danger" icon={alertCircle}>
          {errorMessage}
        </Notice>
      )}
      <button class="button">
        <Icon icon={cardOutline} />
        Pay {amount} by card
      </button>
    </form>
  );
}

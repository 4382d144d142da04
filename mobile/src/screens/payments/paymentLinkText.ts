import { getBookingQuery } from '@/services/bookingService';
import { queryClient } from '@/services/queryClient';
import type { BookingDetail, Business } from '@/types/models';
import { toDialString } from '@/utils/contactLinks';
import { showToast } from '@/utils/feedback';
import { allowWrapping } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';
import { formatMoney } from '@/utils/money';
import { openTextMessage } from '@/utils/openTextMessage';

export type LinkChannel = 'email' | 'text' | 'share';

/** Returns the most direct way to get a link to a guest. */
export function getLinkChannel(email: string | null, phone: string | null): LinkChannel {
  if (email?.trim()) return 'email';
  return toDialString(phone ?? '') ? 'text' : 'share';
}

export function describePaymentLink(booking: BookingDetail, business: Business): string {
  const { amount, purpose } = booking.amountDue;
  // One no-break space would switch the whole SMS to UCS-2, which halves a segment's length.
  const date = allowWrapping(formatDate(booking.localStart));
  return `${business.name}: pay the ${formatMoney(amount, business)} ${purpose} for ${booking.tripTitle} on ${date}`;
}

export function textPaymentLink(booking: BookingDetail, business: Business): Promise<boolean> {
  const body = `${describePaymentLink(booking, business)}\n${booking.guestPageUrl}`;
  return openTextMessage(booking.guestPhone ?? '', body);
}

/** After Quick Book, opens a text message with the link if the server could not email it. */
export async function textUnsentPaymentLink(bookingId: string, business: Business): Promise<void> {
  try {
    const booking = await queryClient.fetchQuery(getBookingQuery(bookingId));
    const isTexted = getLinkChannel(booking.guestEmail, booking.guestPhone) === 'text';
    if (isTexted && booking.amountDue.amount > 0) await textPaymentLink(booking, business);
  } catch {
    showToast('info', 'The trip is booked. Its payment link shows here once you have a signal.');
  }
}

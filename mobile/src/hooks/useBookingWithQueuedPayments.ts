import { useQueuedPayments } from '@/stores/writeQueueStore';
import type { Booking, BookingDetail } from '@/types/models';

/** Returns `booking` with its unsent payments counted, so that money is not collected twice. */
export function useBookingWithQueuedPayments(booking: Booking | BookingDetail): Booking {
  const savedIds = 'payments' in booking ? booking.payments.map(({ id }) => id) : [];
  const queuedAmount = useQueuedPayments(booking.id)
    .filter((write) => write.status === 'pending' && !savedIds.includes(write.id))
    .reduce((sum, write) => sum + write.request.amount, 0);
  const balance = booking.totalPrice - booking.amountPaid;
  if (queuedAmount === 0 || balance <= 0) return booking;
  if (queuedAmount < balance) return { ...booking, amountPaid: booking.amountPaid + queuedAmount };
  return {
    ...booking,
    amountPaid: booking.totalPrice,
    allowedActions: booking.allowedActions.filter(
      (action) => action !== 'recordPayment' && action !== 'sendPaymentLink',
    ),
  };
}

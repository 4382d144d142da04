import { type StatusChange, useChangeBookingStatus } from '@/services/bookingService';
import { requestConfirmation } from '@/stores/confirmationStore';
import type { Booking } from '@/types/models';
import { reportOutcome } from '@/utils/feedback';
import { formatDate } from '@/utils/formatTime';
import { isGuestRequest } from '@/utils/isGuestRequest';
import { formatMoney } from '@/utils/money';
import { useBusiness } from './useAccount';

interface StatusActions {
  /** The change that is being saved. */
  activeChange: StatusChange | undefined;
  confirmBooking: () => Promise<unknown>;
  cancelBooking: () => Promise<unknown>;
  completeBooking: () => Promise<unknown>;
  markNoShow: () => Promise<unknown>;
}

/** A booking's status changes, each with its confirmation and feedback. */
export function useStatusActions(booking: Booking): StatusActions {
  const business = useBusiness();
  const { mutateAsync: changeStatus, isPending, variables } = useChangeBookingStatus(booking.id);

  async function cancelBooking(): Promise<void> {
    const isDecline = isGuestRequest(booking);
    const verb = isDecline ? 'Decline' : 'Cancel';
    const refundNote =
      booking.amountPaid > 0
        ? ` The ${formatMoney(booking.amountPaid, business)} paid isn’t refunded automatically.`
        : '';
    const emailNote = booking.guestEmail ? '' : ' They have no email, so tell them yourself.';
    const isConfirmed = await requestConfirmation({
      title: `${verb} this booking?`,
      message: `${booking.guestName}’s time on ${formatDate(booking.localStart)} opens up again. This can’t be undone.${emailNote}${refundNote}`,
      confirmLabel: `${verb} booking`,
      cancelLabel: 'Keep booking',
    });
    if (isConfirmed)
      await reportOutcome(
        changeStatus('cancel'),
        isDecline ? 'Booking declined' : 'Booking canceled',
      );
  }

  async function markNoShow(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Mark as a no-show?',
      message: `${booking.guestName}’s booking is closed and any payments stay. This can’t be undone.`,
      confirmLabel: 'Mark as no-show',
      cancelLabel: 'Keep booking',
    });
    if (isConfirmed) await reportOutcome(changeStatus('no-show'), 'Marked as a no-show');
  }

  return {
    activeChange: isPending ? variables : undefined,
    confirmBooking: () => reportOutcome(changeStatus('confirm'), 'Booking confirmed'),
    cancelBooking,
    completeBooking: () => reportOutcome(changeStatus('complete'), 'Trip completed'),
    markNoShow,
  };
}

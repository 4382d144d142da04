import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { SheetAction } from '@/components/ActionSheet';
import { useBusiness, usePermission } from '@/hooks/useAccount';
import { useQueueableWrite } from '@/services/bookingService';
import { useRefundPayment } from '@/services/paymentService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { useQueuedPayments } from '@/stores/writeQueueStore';
import type { Booking, Payment } from '@/types/models';
import { reportOutcome } from '@/utils/feedback';
import { formatMoney } from '@/utils/money';

/** Returns what the member may do with a payment, if anything. */
export function usePaymentAction(booking: Booking, payment: Payment): SheetAction | undefined {
  const amount = formatMoney(payment.amount, useBusiness());
  const canRefund = usePermission('managePayments');
  const hasQueuedPayment = useQueuedPayments(booking.id).length > 0;
  const saveWrite = useQueueableWrite();
  const refundPayment = useRefundPayment();
  // One id for every attempt, so that a retry cannot record the payment twice.
  const [id] = useState(randomUUID);

  function markReceived(): Promise<boolean> {
    const write = saveWrite.mutateAsync({
      kind: 'payment',
      bookingId: booking.id,
      guestName: booking.guestName,
      request: { id, method: 'other', amount: payment.amount, paidAt: new Date().toISOString() },
    });
    return reportOutcome(write, `${amount} recorded`);
  }

  async function markRefunded(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Mark ${amount} as refunded?`,
      message: `It leaves this booking and your revenue, and can’t be undone. Skiffbook sends no money, so refund ${booking.guestName} yourself.`,
      confirmLabel: 'Mark as refunded',
      cancelLabel: 'Keep payment',
    });
    if (isConfirmed) await reportOutcome(refundPayment.mutateAsync(payment), 'Marked as refunded');
  }

  const canRecord = booking.allowedActions.includes('recordPayment') && !hasQueuedPayment;
  if (payment.status === 'open' && canRecord) {
    return {
      label: 'Mark as received',
      description: `${booking.guestName} paid you the ${amount} directly`,
      icon: 'checkmark-circle-outline',
      tone: 'success',
      onPress: markReceived,
    };
  }
  if (payment.status === 'paid' && canRefund) {
    return {
      label: 'Mark as refunded',
      icon: 'arrow-undo-outline',
      tone: 'danger',
      onPress: markRefunded,
    };
  }
  return undefined;
}

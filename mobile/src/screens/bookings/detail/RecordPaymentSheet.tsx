import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormError } from '@/components/form/FormError';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useZodForm } from '@/components/form/useZodForm';
import { Sheet } from '@/components/Sheet';
import { useBusiness } from '@/hooks/useAccount';
import { useQueueableWrite } from '@/services/bookingService';
import type { Booking } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { formatMoney, formatMoneyInput } from '@/utils/money';
import { AmountField } from '../fields/AmountField';
import { createReceivedAmountSchema } from '../fields/createReceivedAmountSchema';

const METHOD_OPTIONS = [
  { value: 'cash', label: 'Cash' },
  { value: 'other', label: 'Other' },
];

interface RecordPaymentSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function RecordPaymentSheet({ booking, onClose }: RecordPaymentSheetProps): ReactElement {
  const business = useBusiness();
  const saveWrite = useQueueableWrite();
  // One id for every attempt, so that a retry cannot record the payment twice.
  const [paymentId] = useState(randomUUID);
  const balance = Math.max(0, booking.totalPrice - booking.amountPaid);
  const form = useZodForm({
    schema: z.object({
      amount: createReceivedAmountSchema(balance, business),
      method: z.enum(['cash', 'other']),
    }),
    defaultValues: { amount: formatMoneyInput(balance, business), method: 'cash' },
    onSubmit: async (values) => {
      await saveWrite.mutateAsync({
        kind: 'payment',
        bookingId: booking.id,
        guestName: booking.guestName,
        request: { id: paymentId, paidAt: new Date().toISOString(), ...values },
      });
      onClose();
      showSuccess(`${formatMoney(values.amount, business)} recorded`);
    },
    fieldsByErrorCode: { BALANCE_EXCEEDED: 'amount' },
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      title="Record payment"
      subtitle={`${booking.guestName} owes ${formatMoney(balance, business)}`}
      isDirty={isDirty}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        depositAmount={booking.depositDue - booking.amountPaid}
        fullAmount={balance}
        onPickAmount={(text) => form.setValue('amount', text, { shouldValidate: true })}
      />
      <SegmentedField
        control={form.control}
        name="method"
        label="Paid by"
        options={METHOD_OPTIONS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Save payment" />
    </Sheet>
  );
}

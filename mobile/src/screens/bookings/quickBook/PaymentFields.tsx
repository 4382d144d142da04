import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { getLinkChannel, type LinkChannel } from '@/screens/payments/paymentLinkText';
import { PaymentSetupWarning } from '@/screens/payments/PaymentSetupWarning';
import { useIsOffline } from '@/stores/connectivityStore';
import type { PartyPrice } from '@/types/models';
import { AmountField } from '../fields/AmountField';
import type { QuickBookFieldsProps } from './quickBookValues';

const PAYMENT_OPTIONS = [
  { value: 'card_link', label: 'Send link' },
  { value: 'cash', label: 'Cash' },
  { value: 'none', label: 'None' },
];

const LINK_HINTS: Record<LinkChannel, string> = {
  email: 'The link goes out by email. The trip is pending until it’s paid.',
  text: 'With no email, a text message with the link opens for you to send.',
  share: 'Add an email or phone, or share the link from the booking.',
};

const OFFLINE_TEXT_HINT = 'Once you have a signal, text the link from the booking.';

interface PaymentFieldsProps extends QuickBookFieldsProps {
  price: PartyPrice | undefined;
}

export function PaymentFields({ form, price }: PaymentFieldsProps): ReactElement {
  const { control } = form;
  const isOffline = useIsOffline();
  const paymentChoice = useWatch({ control, name: 'paymentChoice' });
  const linkChannel = useWatch({
    control,
    name: 'guest',
    compute: ({ email, phone }) => getLinkChannel(email, phone),
  });
  const linkHint =
    isOffline && linkChannel === 'text' ? OFFLINE_TEXT_HINT : LINK_HINTS[linkChannel];
  return (
    <>
      <SegmentedField
        control={control}
        name="paymentChoice"
        label="Payment"
        options={PAYMENT_OPTIONS}
        hint={paymentChoice === 'card_link' ? linkHint : undefined}
      />
      {paymentChoice === 'card_link' && <PaymentSetupWarning />}
      {paymentChoice === 'cash' && price && (
        <AmountField
          control={control}
          name="cashAmount"
          depositAmount={price.depositDue}
          fullAmount={price.totalPrice}
          onPickAmount={(text) => form.setValue('cashAmount', text, { shouldValidate: true })}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/form/SegmentedField';
import type { PartyPrice } from '@/types/models';
import { AmountField } from '../fields/AmountField';
import type { QuickBookFieldsProps } from './quickBookValues';

const PAYMENT_OPTIONS = [
  { value: 'cash', label: 'Cash' },
  { value: 'none', label: 'None' },
];

interface PaymentFieldsProps extends QuickBookFieldsProps {
  price: PartyPrice | undefined;
}

export function PaymentFields({ form, price }: PaymentFieldsProps): ReactElement {
  const { control } = form;
  const paymentChoice = useWatch({ control, name: 'paymentChoice' });
  return (
    <>
      <SegmentedField
        control={control}
        name="paymentChoice"
        label="Payment"
        options={PAYMENT_OPTIONS}
      />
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

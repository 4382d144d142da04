import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Section } from '@/components/Section';
import { type PaymentSetup, usePaymentSetup, useSavePaymentSetup } from '@/services/paymentService';
import { showSuccess } from '@/utils/feedback';
import { CardPaymentStatus } from './CardPaymentStatus';
import { paymentSetupSchema } from './paymentSetupSchema';

const TITLE = 'Payments setup';

function PaymentSetupEditor({ setup }: { setup: PaymentSetup }): ReactElement {
  const navigation = useNavigation();
  const saveSetup = useSavePaymentSetup();
  const form = useZodForm({
    schema: paymentSetupSchema,
    defaultValues: {
      paymentInstructions: setup.paymentInstructions ?? '',
      paymentUrl: setup.paymentUrl ?? '',
      cancellationPolicy: setup.cancellationPolicy ?? '',
    },
    onSubmit: async (values) => {
      await saveSetup.mutateAsync(values);
      showSuccess('Payment details saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save payment details">
      <CardPaymentStatus isAvailable={setup.isCardPaymentAvailable} />
      <Section title="Paying you directly">
        <TextField
          control={form.control}
          name="paymentInstructions"
          label="Payment instructions"
          placeholder="Zelle to your number, cash at the dock…"
          hint="Links show these when guests can’t pay by card"
          multiline
        />
        <TextField
          control={form.control}
          name="paymentUrl"
          label="Payment address"
          placeholder="venmo.com/u/your-name"
          hint="Your own payment page, shown as a button"
          icon="link-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <Section title="Cancellations">
        <TextField
          control={form.control}
          name="cancellationPolicy"
          label="Cancellation policy"
          placeholder="When you refund a deposit, and what happens in bad weather"
          hint="Guests see it on their booking page, confirmation and reminder"
          multiline
        />
      </Section>
    </FormScreen>
  );
}

export function PaymentsSetupScreen(): ReactElement {
  const setupQuery = usePaymentSetup();
  return (
    <QueryScreen kind="editor" title={TITLE} query={setupQuery} subject="your payment details">
      {(setup) => <PaymentSetupEditor setup={setup} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { usePermission } from '@/hooks/useAccount';
import { usePaymentSetup } from '@/services/paymentService';

function MissingSetupBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { data: setup } = usePaymentSetup();
  if (!setup || setup.isCardPaymentAvailable || setup.paymentInstructions || setup.paymentUrl) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title="Tell guests how to pay"
      message="Your links show only the amount."
      action={{
        label: 'Set up',
        accessibilityLabel: 'Set up payments',
        onPress: () => navigation.navigate('PaymentsSetup'),
      }}
    />
  );
}

/** Warns the owner while a payment link would offer the guest no way to pay. */
export function PaymentSetupWarning(): ReactElement | null {
  return usePermission('managePayments') ? <MissingSetupBanner /> : null;
}

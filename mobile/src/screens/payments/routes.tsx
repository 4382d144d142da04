import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { PaymentsSetupScreen } from './PaymentsSetupScreen';

export type PaymentRoutes = {
  PaymentsSetup: undefined;
};

export const PAYMENT_LINKS = { PaymentsSetup: 'payments' };

export function renderPaymentScreens(): ReactElement {
  return (
    <Stack.Screen name="PaymentsSetup" component={PaymentsSetupScreen} options={EDITOR_OPTIONS} />
  );
}

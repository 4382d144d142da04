import type { ReactElement } from 'react';

export type PaymentRoutes = Record<never, never>;

export const PAYMENT_LINKS = {};

export function renderPaymentScreens(): ReactElement {
  return <></>;
}

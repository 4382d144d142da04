import type { IncomingHttpHeaders } from 'node:http';
import type { Currency } from '../common/format/format-money.js';

export interface CheckoutRequest extends Currency {
  /** Suitable as the processor's idempotency key: a Payment has at most one checkout. */
  paymentId: string;
  /** The business's `paymentAccountId`. */
  accountId: string | null;
  /** Minor units. */
  amount: number;
  description: string;
  successUrl: string;
  cancelUrl: string;
}

export interface Checkout {
  providerRef: string;
  /** The page on which the guest pays. */
  url: string;
}

export interface NotificationRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

/** The final outcome of a checkout. */
export interface PaymentNotification {
  providerRef: string;
  status: 'paid' | 'failed' | 'expired';
}

/** A card processor. No method is called inside a database transaction. */
export interface PaymentProvider {
  /** The origin of checkout pages. The content security policy lets forms redirect to it. */
  readonly checkoutOrigin: string;

  createCheckout(request: CheckoutRequest): Promise<Checkout>;

  /** Resolves if the checkout has already ended. A rejection is retried. */
  expireCheckout(providerRef: string): Promise<void>;

  /** Rejects if the signature is invalid. Resolves with undefined for an event of no interest. */
  verifyNotification(request: NotificationRequest): Promise<PaymentNotification | undefined>;
}

import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type {
  Checkout,
  CheckoutRequest,
  NotificationRequest,
  PaymentNotification,
  PaymentProvider,
} from '../../src/payments/payment-provider.js';

export interface FakeCheckout extends CheckoutRequest {
  status: 'open' | PaymentNotification['status'];
}

const SIGNATURE_HEADER = 'x-fake-signature';

/** A processor in memory. Like a real one, it reports outcomes through a signed webhook. */
export class FakePaymentProvider implements PaymentProvider {
  readonly checkouts = new Map<string, FakeCheckout>();
  private readonly signingKey = randomBytes(32);

  constructor(readonly checkoutOrigin: string = 'https://checkout.skiffbook.test') {}

  createCheckout(request: CheckoutRequest): Promise<Checkout> {
    const providerRef = randomUUID();
    this.checkouts.set(providerRef, { ...request, status: 'open' });
    return Promise.resolve({ providerRef, url: `${this.checkoutOrigin}/${providerRef}` });
  }

  expireCheckout(providerRef: string): Promise<void> {
    const checkout = this.checkouts.get(providerRef);
    if (checkout?.status === 'open') checkout.status = 'expired';
    return Promise.resolve();
  }

  verifyNotification({ rawBody, headers }: NotificationRequest): Promise<PaymentNotification> {
    const body = rawBody.toString();
    return headers[SIGNATURE_HEADER] === this.signBody(body)
      ? Promise.resolve(JSON.parse(body) as PaymentNotification)
      : Promise.reject(new Error(`${SIGNATURE_HEADER} does not match the body`));
  }

  /** Ends a checkout with the notification's status, and posts that to the server's webhook. */
  sendNotification(serverUrl: string, notification: PaymentNotification): Promise<Response> {
    const checkout = this.checkouts.get(notification.providerRef);
    if (checkout) checkout.status = notification.status;
    // Indented, so that a server that verified a re-serialized body would fail.
    const body = JSON.stringify(notification, null, 2);
    return fetch(`${serverUrl}/api/v1/payment-notifications`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: this.signBody(body) },
      body,
    });
  }

  private signBody(body: string): string {
    return createHmac('sha256', this.signingKey).update(body).digest('hex');
  }
}

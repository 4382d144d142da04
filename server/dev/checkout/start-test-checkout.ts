import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { PaymentProvider } from '../../src/payments/payment-provider.js';
import { FakePaymentProvider } from '../../test/support/fake-payment-provider.js';
import type { DevPorts } from '../dev-ports.js';
import { renderCheckoutPage } from './checkout-page.js';

/** Serves the checkout pages of a fake provider, and returns that provider. */
export async function startTestCheckout(
  publicUrl: string,
  ports: DevPorts,
): Promise<PaymentProvider> {
  const provider = new FakePaymentProvider(
    `http://${new URL(publicUrl).hostname}:${ports.checkout}`,
  );
  const serverUrl = `http://localhost:${ports.api}`;

  /** `GET /<providerRef>` is the page; `POST /<providerRef>/paid` or `/failed` ends the checkout. */
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [, providerRef = '', outcome] = (request.url ?? '').split('/');
    const checkout = provider.checkouts.get(providerRef);
    // A restart forgets every checkout. Reporting it expired makes the server open a new link.
    if (!checkout) await provider.sendNotification(serverUrl, { providerRef, status: 'expired' });

    if (request.method === 'POST' && checkout?.status === 'open') {
      const isPaid = outcome === 'paid';
      await provider.sendNotification(serverUrl, {
        providerRef,
        status: isPaid ? 'paid' : 'failed',
      });
      response
        .writeHead(303, { Location: isPaid ? checkout.successUrl : checkout.cancelUrl })
        .end();
    } else {
      response
        .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' })
        .end(renderCheckoutPage(providerRef, checkout));
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(502).end(String(error)));
  });
  await once(server.listen(ports.checkout), 'listening');
  return provider;
}

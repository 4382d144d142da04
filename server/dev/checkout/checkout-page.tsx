import type { VNode } from 'preact';
import { formatMoney } from '../../src/common/format/format-money.js';
import { renderPage } from '../../src/site/http/render-page.js';
import type { FakeCheckout } from '../../test/support/fake-payment-provider.js';

const STYLESHEET = `
  body { margin: 0; padding: 48px 16px; background: #F1F5F9; color: #0F172A; font: 16px/1.5 system-ui, sans-serif }
  main { display: grid; gap: 16px; max-width: 380px; margin: auto; padding: 24px; border-radius: 16px; background: #FFF }
  form { display: grid; gap: 8px }
  h1, p { margin: 0 }
  a { padding: 10px; color: #0057FF; text-align: center }
  button { min-height: 52px; border: 1px solid #CBD5E1; border-radius: 12px; background: #FFF; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  button:first-child { border: 0; background: #0F172A; color: #FFF }
  .test-notice { padding: 10px 14px; border-radius: 12px; background: #FEF3C7; color: #A34A06 }`;

function OpenCheckout({
  providerRef,
  checkout,
}: {
  providerRef: string;
  checkout: FakeCheckout;
}): VNode {
  return (
    <>
      <h1>{formatMoney(checkout.amount, checkout)}</h1>
      <p>{checkout.description}</p>
      <form method="post" action={`/${providerRef}/paid`}>
        <button>Complete test payment</button>
        <button formaction={`/${providerRef}/failed`}>Decline the card</button>
      </form>
      <a href={checkout.cancelUrl}>Back to the booking</a>
    </>
  );
}

export function renderCheckoutPage(
  providerRef: string,
  checkout: FakeCheckout | undefined,
): string {
  return renderPage(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Test checkout</title>
        <link rel="icon" href="data:," />
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <main>
          <p class="test-notice">Test checkout. No money moves.</p>
          {checkout?.status === 'open' ? (
            <OpenCheckout providerRef={providerRef} checkout={checkout} />
          ) : (
            <>
              <h1>This checkout has ended</h1>
              <p>Open the booking page again to see what is due.</p>
            </>
          )}
        </main>
      </body>
    </html>,
  );
}

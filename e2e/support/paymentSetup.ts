import { AppDriver } from './AppDriver';

/** Reports what the production entry does: it has no payment provider. */
export function stubMissingPaymentProvider(app: AppDriver) {
  return app.page.route('**/api/v1/payment-setup', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), isCardPaymentAvailable: false },
    });
  });
}

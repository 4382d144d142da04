import { expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import { createTestApp } from '../support/test-app.js';

// Like the production entry point, this app has no payment provider.
const app = await createTestApp();

it('reports that card payment is unavailable without a provider', async () => {
  const owner = await createOwnerFixture(app);

  expect((await owner.api.get('/payment-setup')).body.isCardPaymentAvailable).toBe(false);
});

it.each([
  [' pay.example.com/sam ', 'https://pay.example.com/sam'],
  ['https://pay.example.com/$sam', 'https://pay.example.com/$sam'],
  [' ', null],
])('stores paymentUrl %j as %j', async (paymentUrl, expectedUrl) => {
  const owner = await createOwnerFixture(app);

  expect((await owner.api.put('/payment-setup', { paymentUrl })).body.paymentUrl).toBe(expectedUrl);
});

it.each(['http://pay.example.com', 'javascript:alert(1)', 'sam@example.com', '@sam', 7])(
  'returns 400 for paymentUrl %j',
  async (paymentUrl) => {
    const owner = await createOwnerFixture(app);

    expect((await owner.api.put('/payment-setup', { paymentUrl })).status).toBe(400);
  },
);

it.each(['get', 'put'] as const)('returns 403 to a %s by a guide', async (method) => {
  const guide = await createMemberFixture(app, await createOwnerFixture(app), 'guide');

  expect((await guide.api[method]('/payment-setup', {})).status).toBe(403);
});

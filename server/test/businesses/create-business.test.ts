import { expect, it } from 'vitest';
import {
  buildBusinessRequest,
  createOwnerFixture,
  createUserFixture,
} from '../support/account-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function postBusiness(overrides: object) {
  const user = await createUserFixture(app);
  return user.api.post('/businesses', buildBusinessRequest(overrides));
}

it('makes the creator the owner', async () => {
  const owner = await createOwnerFixture(app);

  const { body } = await owner.api.get('/account');

  expect(body.memberships).toMatchObject([{ businessId: owner.business.id, role: 'owner' }]);
});

it('normalizes the case and spacing of slug, timeZone and currency', async () => {
  const response = await postBusiness({
    slug: ' Reel-Time ',
    timeZone: 'europe/oslo ',
    currency: 'nok',
  });

  expect(response.body).toMatchObject({
    slug: 'reel-time',
    timeZone: 'Europe/Oslo',
    currency: 'NOK',
  });
});

it('returns 409 when the slug is taken', async () => {
  await postBusiness({ slug: 'taken' });

  const response = await postBusiness({ slug: 'Taken' });

  expect(response.body).toMatchObject({ statusCode: 409, code: 'SLUG_TAKEN' });
});

it.each([
  { timeZone: 'Mars/Olympus' },
  { timeZone: 'CET' },
  { currency: 'ABC' },
  { slug: 'a/b' },
  { name: ' ' },
])('returns 400 for %o', async (overrides) => {
  expect((await postBusiness(overrides)).status).toBe(400);
});

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
])('gives %s the exponent %i', async (currency, expectedExponent) => {
  expect((await postBusiness({ currency })).body.currencyExponent).toBe(expectedExponent);
});

it('lists time zones with their common names', async () => {
  const user = await createUserFixture(app);

  const { body } = await user.api.get('/business-options');

  expect(body.timeZones).toContainEqual({ id: 'America/New_York', name: 'Eastern Time' });
});

import { expect, it } from 'vitest';
import { prepareCase, sendRequest } from '../routes/route-case.js';
import { getRouteCase } from '../routes/route-cases.js';
import { generateEmail } from '../support/account-fixtures.js';
import { countStatuses } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp({
  environment: { TRUSTED_PROXY_COUNT: '1' },
  options: { rateLimitMultiplier: 1 },
});

async function attemptSignIns(getEmail: () => string, getAddress: (index: number) => string) {
  const attempts = Array.from({ length: 21 }, (_, index) =>
    app.anonymousApi
      .post('/auth/login', { email: getEmail(), password: 'wrong password' })
      .set('X-Forwarded-For', getAddress(index)),
  );
  return countStatuses(await Promise.all(attempts));
}

it('limits sign-in to 20 attempts per client address', async () => {
  const statusCounts = await attemptSignIns(generateEmail, () => '127.1.0.1');

  expect(statusCounts).toEqual({ 401: 20, 429: 1 });
});

it('limits sign-in to 20 attempts per email', async () => {
  const statusCounts = await attemptSignIns(
    () => 'sam@example.com',
    (index) => `127.2.0.${index}`,
  );

  expect(statusCounts).toEqual({ 401: 20, 429: 1 });
});

it('counts clients behind a trusted proxy separately', async () => {
  const statusCounts = await attemptSignIns(generateEmail, (index) => `127.3.0.${index}`);

  expect(statusCounts).toEqual({ 401: 21 });
});

it.each([
  ['POST /auth/signup', 20],
  ['POST /auth/resend-verification', 6],
  ['POST /auth/verify-email', 20],
  ['POST /auth/forgot-password', 6],
  ['POST /auth/reset-password', 20],
  ['POST /public/bookings', 15],
  ['POST /invites', 30],
  ['POST /messages', 60],
])('limits %s to %i requests', async (route, limit) => {
  const { owner, request } = await prepareCase(app, getRouteCase(route));

  const responses = await Promise.all(
    Array.from({ length: limit + 1 }, () => sendRequest(owner.api, route, request)),
  );

  expect(countStatuses(responses)[429]).toBe(1);
});

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { countStatuses } from '../support/api-client.js';
import {
  createWebsiteFixture,
  getPage,
  postForm,
  postPublicBooking,
} from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp({
  environment: { PUBLIC_URL: 'https://skiffbook.example.com' },
  options: { rateLimitMultiplier: 1, allowsFraming: false, paymentProvider: undefined },
});

it('sends a content security policy without scripts or framing', async () => {
  const { headers } = await getPage(app, '/');

  expect(headers['content-security-policy']?.split(';')).toEqual([
    "default-src 'none'",
    "base-uri 'none'",
    "font-src 'self'",
    "style-src 'self'",
    "img-src 'self' https://skiffbook.example.com",
    "form-action 'self'",
    "frame-ancestors 'none'",
    'upgrade-insecure-requests',
  ]);
});

it('limits one address to 15 requests to POST /public/bookings', async () => {
  const responses = await Promise.all(
    Array.from({ length: 16 }, () => postPublicBooking(app, { id: randomUUID() })),
  );

  expect(countStatuses(responses)).toEqual({ 404: 15, 429: 1 });
});

it('renders a page for the 16th submission of the booking form', async () => {
  const { formPath } = await createWebsiteFixture(app);
  await Promise.all(Array.from({ length: 15 }, () => postForm(app, formPath, {}).expect(400)));

  const response = await postForm(app, formPath, {}).expect(429);

  expect(response.text).toContain('<h1>Too many attempts</h1>');
});

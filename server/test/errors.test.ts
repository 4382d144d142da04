import { expect, it } from 'vitest';
import { createOwnerFixture } from './support/account-fixtures.js';
import { createTestApp } from './support/test-app.js';

const app = await createTestApp();

it('returns the error shape for an unknown route', async () => {
  const response = await app.anonymousApi.get('/unknown');

  expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
});

it('returns 400 for malformed JSON', async () => {
  const response = await app.anonymousApi.post('/auth/login').type('json').send('{"email":');

  expect(response.status).toBe(400);
});

it('names the limit when a body exceeds 1 MB', async () => {
  const response = await app.anonymousApi.post('/auth/login', { email: 'x'.repeat(1_100_000) });

  expect(response.body).toMatchObject({
    statusCode: 413,
    message: 'request entity too large: the limit is 1048576 bytes',
  });
});

it.each([
  [998, 'email must be an email'],
  [100_000, 'The body exceeds the limit of 1000 values'],
])('answers %i nested arrays with "%s"', async (depth, expectedMessage) => {
  const body = `{"password":"x","email":${'['.repeat(depth)}${']'.repeat(depth)}}`;

  const response = await app.anonymousApi.post('/auth/login').type('json').send(body);

  expect(response.body).toMatchObject({ statusCode: 400, message: expectedMessage });
});

it('lists an invalid field under its path', async () => {
  const response = await app.anonymousApi.post('/auth/signup', {
    email: 'sam',
    password: '12345678',
  });

  expect(response.body.details.fields).toEqual({ email: 'email must be an email' });
});

it('returns 400 for a malformed cursor', async () => {
  const owner = await createOwnerFixture(app);

  const response = await owner.api.get('/bookings', { cursor: 'not-a-cursor' });

  expect(response.status).toBe(400);
});

import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { MemberFixture } from './account-fixtures.js';
import { createOpenBusinessFixture, OPEN_DATE } from './availability-fixtures.js';
import type { TestApp } from './test-app.js';

/** A party of two on OPEN_DATE at 08:00. */
export function postPublicBooking(app: TestApp, trip: { id: string }, overrides: object = {}) {
  return app.anonymousApi.post('/public/bookings', {
    idempotencyKey: randomUUID(),
    tripId: trip.id,
    localStart: `${OPEN_DATE}T08:00`,
    partySize: 2,
    guest: { name: 'Dana Whitfield', email: 'dana@example.com' },
    ...overrides,
  });
}

export async function listBookings(member: MemberFixture) {
  return (await member.api.get('/bookings').expect(200)).body.items;
}

/** The fixture of `createOpenBusinessFixture`, with the paths of its pages. */
export async function createWebsiteFixture(app: TestApp, availabilityChanges: object = {}) {
  const { owner, trip } = await createOpenBusinessFixture(app, availabilityChanges);
  const homePath = `/guides/${owner.business.slug}`;
  const tripPath = `${homePath}/trips/${trip.id}`;
  return { owner, trip, homePath, tripPath, formPath: `${tripPath}/book` };
}

export function getPage(app: TestApp, path: string) {
  return supertest(app.url).get(path);
}

export function postForm(app: TestApp, path: string, fields: object) {
  return supertest(app.url).post(path).type('form').send(fields);
}

/** Lists the first capture group of each match of `pattern`. */
export function listMatches(html: string, pattern: RegExp) {
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

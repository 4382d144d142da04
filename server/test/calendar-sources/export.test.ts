import { expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  createBusyTimeFixture,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';
import { createStandIn, EVENT_DATE, syncSource } from './support/calendar-fixtures.js';

const { publishFeed } = await createStandIn();
const app = await createTestApp({ environment: { GOOGLE_CLIENT_ID: '' } });

async function createExportUrl(member: MemberFixture) {
  const { body } = await member.api.post('/calendar-export').expect(201);
  return app.url + new URL(body.url).pathname;
}

async function fetchExport(member: MemberFixture) {
  return (await fetch(await createExportUrl(member))).text();
}

async function importFeed(member: MemberFixture, feed: string) {
  const request = { kind: 'ical', name: 'Echo', url: await publishFeed(feed) };
  const { body: source } = await member.api.post('/calendar-sources', request).expect(201);
  await app.waitForJobs();
  return syncSource(member, source);
}

async function createBookedOwner(localStart = '2099-06-10T08:00') {
  const { owner, trip } = await createBusinessFixture(app);
  await createBookingFixture(owner, trip, { localStart });
  return owner;
}

it('serves the export as text/calendar', async () => {
  const response = await fetch(await createExportUrl(await createOwnerFixture(app)));

  expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
});

it('exports a booking in UTC', async () => {
  expect(await fetchExport(await createBookedOwner())).toContain(
    'DTSTART:20990610T120000Z\r\nDTEND:20990610T160000Z',
  );
});

it('exports a block of whole days as dates', async () => {
  const owner = await createOwnerFixture(app);
  await createBlockFixture(owner, { localStart: '2099-06-10T00:00', localEnd: '2099-06-12T00:00' });

  expect(await fetchExport(owner)).toContain(
    'DTSTART;VALUE=DATE:20990610\r\nDTEND;VALUE=DATE:20990612',
  );
});

it('omits guests and block reasons', async () => {
  const owner = await createBookedOwner();
  await createBlockFixture(owner);

  expect(await fetchExport(owner)).not.toMatch(/Dana|Whitfield|Dentist/);
});

it('omits imported busy times and the bookings of other members', async () => {
  const mate = await createMemberFixture(app, await createBookedOwner(), 'mate');
  await createBusyTimeFixture(app, mate);

  expect((await fetchExport(mate)).match(/BEGIN:\w+/g)).toEqual(['BEGIN:VCALENDAR']);
});

it('answers 404 for a revoked URL, also after a new one is created', async () => {
  const owner = await createOwnerFixture(app);
  const url = await createExportUrl(owner);

  await owner.api.delete('/calendar-export');
  await createExportUrl(owner);

  expect((await fetch(url)).status).toBe(404);
});

it('answers 404 for a revoked member', async () => {
  const guide = await createMemberFixture(app, await createOwnerFixture(app), 'guide');
  const url = await createExportUrl(guide);

  await guide.api.post('/business/leave').expect(204);

  expect((await fetch(url)).status).toBe(404);
});

it('ignores exported events that a feed echoes back', async () => {
  const owner = await createBookedOwner(`${EVENT_DATE}T08:00`);

  const source = await importFeed(owner, await fetchExport(owner));

  expect(source).toMatchObject({ busyTimeCount: 0, lastError: null });
});

it('imports the export of another user', async () => {
  const feed = await fetchExport(await createBookedOwner(`${EVENT_DATE}T08:00`));

  const source = await importFeed(await createOwnerFixture(app), feed);

  expect(source.busyTimeCount).toBe(1);
});

it('offers only iCal without GOOGLE_CLIENT_ID', async () => {
  const owner = await createOwnerFixture(app);

  expect((await owner.api.get('/google-calendar')).body.status).toBe('unavailable');
});

import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createOwnerFixture, type MemberFixture } from './account-fixtures.js';
import type { TestApp } from './test-app.js';

interface TripKey {
  id: string;
}

/** Four hours, up to four guests, $400 plus $50 per extra guest, 25% deposit. */
export function buildTripRequest(overrides: object = {}) {
  return {
    title: 'Half-Day Inshore',
    species: ['Redfish'],
    durationHours: 4,
    capacity: 4,
    basePrice: 40_000,
    extraGuestPrice: 5000,
    depositPct: 25,
    description: '',
    active: true,
    ...overrides,
  };
}

export async function createTripFixture(owner: MemberFixture, overrides: object = {}) {
  return (await owner.api.post('/trips', buildTripRequest(overrides)).expect(201)).body;
}

/** A business in America/New_York with its owner and one trip. */
export async function createBusinessFixture(app: TestApp, businessOverrides: object = {}) {
  const owner = await createOwnerFixture(app, businessOverrides);
  return { owner, trip: await createTripFixture(owner) };
}

/** A confirmed party of two on 2099-06-10 at 08:00. */
export function buildBookingRequest(trip: TripKey, overrides: object = {}) {
  return {
    id: randomUUID(),
    tripId: trip.id,
    localStart: '2099-06-10T08:00',
    partySize: 2,
    guest: { name: 'Dana Whitfield' },
    paymentChoice: 'none',
    ...overrides,
  };
}

export function postBooking(member: MemberFixture, trip: TripKey, overrides: object = {}) {
  return member.api.post('/bookings', buildBookingRequest(trip, overrides));
}

export async function createBookingFixture(
  member: MemberFixture,
  trip: TripKey,
  overrides: object = {},
) {
  return (await postBooking(member, trip, overrides).expect(201)).body;
}

export async function getBooking(member: MemberFixture, bookingId: string) {
  return (await member.api.get(`/bookings/${bookingId}`).expect(200)).body;
}

export async function getCalendarDay(member: MemberFixture, date = '2099-06-10') {
  return (await member.api.get('/calendar', { startDate: date, endDate: date }).expect(200)).body;
}

/** 09:00 to 10:00 on 2099-06-10, inside the default booking. */
export function postBlock(member: MemberFixture, overrides: object = {}) {
  return member.api.post('/blocks', {
    localStart: '2099-06-10T09:00',
    localEnd: '2099-06-10T10:00',
    userId: member.userId,
    reason: 'Dentist',
    ...overrides,
  });
}

export async function createBlockFixture(member: MemberFixture, overrides: object = {}) {
  return (await postBlock(member, overrides).expect(201)).body;
}

/** An event in a calendar named Family, from 09:00 to 10:00 local time on 2099-06-10. */
export async function createBusyTimeFixture(
  app: TestApp,
  member: MemberFixture,
  { start = '2099-06-10T13:00Z', end = '2099-06-10T14:00Z', enabled = true } = {},
) {
  await app.database.executeStatement(sql`
    WITH source AS (
      INSERT INTO calendar_sources (user_id, kind, name, enabled, time_zone)
      VALUES (${member.userId}, 'ical', 'Family', ${enabled}, 'America/New_York')
      RETURNING id
    )
    INSERT INTO busy_times (source_id, external_id, start_at, end_at, all_day)
    SELECT id, 'event', ${start}, ${end}, false FROM source`);
}

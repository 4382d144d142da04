import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import { listSlotTimes, putOverride, saveHours } from '../support/availability-fixtures.js';
import {
  createBookingFixture,
  createBusyTimeFixture,
  createTripFixture,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';
import {
  findDate,
  formatMinutes,
  HALF_HOURS,
  listModelStarts,
  resolveMinutes,
  type Window,
} from './slot-model.js';

const app = await createTestApp();

// Clocks change within four hours of midnight, so half of all times are drawn from those hours.
const timeArbitrary = fc.oneof(
  fc.constantFrom(...HALF_HOURS),
  fc.constantFrom(...HALF_HOURS.filter((minutes) => minutes <= 240 || minutes >= 1320)),
);

/** Cuts the day into parts and keeps some, so windows may touch each other and midnight. */
const windowsArbitrary = fc.uniqueArray(timeArbitrary, { maxLength: 3 }).chain((cuts) => {
  const starts = [...new Set([0, ...cuts])].sort((first, second) => first - second);
  const parts = starts.map((start, index) => ({ start, end: starts[index + 1] ?? 1440 }));
  return fc.subarray(parts, { minLength: 1 });
});

const scenarioArbitrary = fc.record({
  ownerWindows: windowsArbitrary,
  overrideWindows: fc.option(windowsArbitrary, { freq: 2 }),
  guideWindows: fc.oneof(fc.constant<Window[]>([]), windowsArbitrary),
  durationMinutes: fc.constantFrom(30, 90, 135, 240),
  departures: fc.oneof(
    fc.constant<number[]>([]),
    fc.uniqueArray(timeArbitrary, { minLength: 6, maxLength: 12 }),
  ),
  bufferMinutes: fc.constantFrom(0, 20, 90),
  bookingStart: fc.constantFrom(...HALF_HOURS.slice(8)),
  busyStart: timeArbitrary,
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatWindow({ start, end }: Window) {
  return { start: formatMinutes(start), end: formatMinutes(end) };
}

/** Creates the scenario's business, and returns its trip with the times that the model expects. */
async function createScenarioFixture(timeZone: string, date: string, scenario: Scenario) {
  const { ownerWindows, overrideWindows, guideWindows, bufferMinutes } = scenario;
  const buildRules = (windows: Window[]) =>
    windows.map((window) => ({ weekday: new Date(date).getUTCDay(), ...formatWindow(window) }));
  const owner = await createOwnerFixture(app, { timeZone });
  const guide = await createMemberFixture(app, owner, 'guide');
  await saveHours(owner, { rules: buildRules(ownerWindows), bufferMinutes, maxAdvanceDays: 540 });
  await saveHours(guide, { rules: buildRules(guideWindows) });
  if (overrideWindows) {
    const windows = overrideWindows.map(formatWindow);
    await putOverride(owner, { startDate: date, endDate: date, windows }).expect(200);
  }
  const trip = await createTripFixture(owner, {
    durationHours: scenario.durationMinutes / 60,
    departureTimes: scenario.departures.map(formatMinutes),
  });
  const booking = await createBookingFixture(owner, trip, {
    localStart: `${date}T${formatMinutes(scenario.bookingStart)}`,
  });
  const busyStartMs = resolveMinutes(timeZone, date, scenario.busyStart).instantMs;
  const busyRange = { startMs: busyStartMs, endMs: busyStartMs + 20 * 60_000 };
  await createBusyTimeFixture(app, owner, {
    start: new Date(busyRange.startMs).toISOString(),
    end: new Date(busyRange.endMs).toISOString(),
  });

  const bookingRange = {
    startMs: Date.parse(booking.start) - bufferMinutes * 60_000,
    endMs: Date.parse(booking.end) + bufferMinutes * 60_000,
  };
  const day = { timeZone, date, ...scenario };
  const expectedStarts = new Set([
    ...listModelStarts(day, overrideWindows ?? ownerWindows, [bookingRange, busyRange]),
    ...listModelStarts(day, guideWindows, []),
  ]);
  return { trip, expectedTimes: [...expectedStarts].map(formatMinutes).sort() };
}

/** Requests every half hour of the date, and cancels each booking before the next request. */
async function listBookableTimes(tripId: string, date: string) {
  const bookableTimes = [];
  for (const time of HALF_HOURS.map(formatMinutes)) {
    const { status } = await app.anonymousApi.post('/public/bookings', {
      idempotencyKey: randomUUID(),
      tripId,
      localStart: `${date}T${time}`,
      partySize: 2,
      guest: { name: 'Lee Park', phone: '555-0142' },
    });
    expect(status).toBeOneOf([201, 400, 409]);
    if (status !== 201) continue;
    bookableTimes.push(time);
    await app.database.executeStatement(sql`
      UPDATE bookings SET status = 'cancelled' WHERE trip_id = ${tripId} AND status = 'pending'`);
  }
  return bookableTimes;
}

// Santiago changes its clocks at midnight, Lord Howe by 30 minutes, and Kathmandu is at UTC+5:45.
it.each([
  { length: 'short', timeZone: 'America/New_York', seed: 1 },
  { length: 'long', timeZone: 'America/New_York', seed: 2 },
  { length: 'short', timeZone: 'America/Santiago', seed: 3 },
  { length: 'long', timeZone: 'America/Santiago', seed: 4 },
  { length: 'short', timeZone: 'Australia/Lord_Howe', seed: 5 },
  { length: 'long', timeZone: 'Australia/Lord_Howe', seed: 6 },
  { length: 'regular', timeZone: 'Asia/Kathmandu', seed: 7 },
] as const)(
  'books every offered slot and no other on a $length day in $timeZone',
  async ({ length, timeZone, seed }) => {
    const date = findDate(timeZone, length);
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { trip, expectedTimes } = await createScenarioFixture(timeZone, date, scenario);

      const offered = await listSlotTimes(app, trip, date);
      const bookable = await listBookableTimes(trip.id, date);

      expect({ offered, bookable }).toEqual({ offered: expectedTimes, bookable: expectedTimes });
    });
    await fc.assert(property, { seed, numRuns: 4, endOnFailure: true });
  },
);

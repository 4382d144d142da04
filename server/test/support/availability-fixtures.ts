import { randomUUID } from 'node:crypto';
import type { MemberFixture } from './account-fixtures.js';
import { createBusinessFixture } from './booking-fixtures.js';
import { getRelativeDate, MIDDAY_ZONE } from './relative-dates.js';
import type { TestApp } from './test-app.js';

/** A date that is past the default notice period. */
export const OPEN_DATE = getRelativeDate(10);

/** The same window on all seven weekdays. */
export function buildDailyRules(start = '06:00', end = '18:00') {
  return Array.from({ length: 7 }, (_, weekday) => ({ weekday, start, end }));
}

/** Opens every day from 06:00 to 18:00, unless `changes` has its own rules. */
export function saveHours(member: MemberFixture, changes: object = {}) {
  return member.api.put('/availability', { rules: buildDailyRules(), ...changes }).expect(200);
}

/** A business in MIDDAY_ZONE with a four-hour trip and the hours of `saveHours`. */
export async function createOpenBusinessFixture(app: TestApp, changes: object = {}) {
  const fixture = await createBusinessFixture(app, { timeZone: MIDDAY_ZONE.id });
  await saveHours(fixture.owner, changes);
  return fixture;
}

/** Closes OPEN_DATE. */
export function putOverride(member: MemberFixture, changes: object = {}, id = randomUUID()) {
  const request = { startDate: OPEN_DATE, endDate: OPEN_DATE, windows: [], ...changes };
  return member.api.put(`/availability/overrides/${id}`, request);
}

/** Returns the times of day that guests are offered on `date`, such as `['06:00', '07:00']`. */
export async function listSlotTimes(app: TestApp, trip: { id: string }, date = OPEN_DATE) {
  const { body } = await app.anonymousApi
    .get(`/public/trips/${trip.id}/slots`, { startDate: date, endDate: date })
    .expect(200);
  const slots: { localStart: string }[] = body.slots;
  return slots.map((slot) => slot.localStart.slice(11));
}

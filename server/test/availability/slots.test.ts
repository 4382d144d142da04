import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { SlotsService } from '../../src/availability/slots.service.js';
import { createMemberFixture } from '../support/account-fixtures.js';
import {
  buildDailyRules,
  createOpenBusinessFixture,
  listSlotTimes,
  OPEN_DATE,
  putOverride,
  saveHours,
} from '../support/availability-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  createBusyTimeFixture,
  createTripFixture,
} from '../support/booking-fixtures.js';
import { getRelativeDate, MIDDAY_ZONE } from '../support/relative-dates.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const slotsService = app.nestApp.get(SlotsService);
const MORNINGS = { rules: buildDailyRules('06:00', '11:00') };

describe('weekly hours', () => {
  it('offer nothing for a new business', async () => {
    const { trip } = await createBusinessFixture(app);

    expect(await listSlotTimes(app, trip)).toEqual([]);
  });

  it('offer hourly starts from the start of a window, while the trip fits', async () => {
    const rules = buildDailyRules('06:30', '12:30');
    const { trip } = await createOpenBusinessFixture(app, { rules });

    expect(await listSlotTimes(app, trip)).toEqual(['06:30', '07:30', '08:30']);
  });

  it('offer only the departure times that fit', async () => {
    const { owner } = await createOpenBusinessFixture(app);
    const departureTimes = ['05:30', '07:15', '14:00', '14:01'];
    const trip = await createTripFixture(owner, { departureTimes });

    expect(await listSlotTimes(app, trip)).toEqual(['07:15', '14:00']);
  });

  it('do not let a trip span two windows that touch', async () => {
    const rules = [...buildDailyRules('16:00', '20:00'), ...buildDailyRules('20:00', '24:00')];
    const { trip } = await createOpenBusinessFixture(app, { rules });

    expect(await listSlotTimes(app, trip)).toEqual(['16:00', '20:00']);
  });
});

describe('occupied time', () => {
  const localStart = `${OPEN_DATE}T08:00`;

  it.each([
    [0, ['12:00', '13:00', '14:00']],
    [60, ['13:00', '14:00']],
    [61, ['14:00']],
  ])('includes a booking with a buffer of %i minutes', async (bufferMinutes, expectedTimes) => {
    const { owner, trip } = await createOpenBusinessFixture(app, { bufferMinutes });
    await createBookingFixture(owner, trip, { localStart });

    expect(await listSlotTimes(app, trip)).toEqual(expectedTimes);
  });

  it('includes the buffer of a booking on the day before', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app, {
      ...MORNINGS,
      bufferMinutes: 720,
    });
    await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(9)}T15:00` });

    expect(await listSlotTimes(app, trip)).toEqual(['07:00']);
  });

  it('includes a block, without the buffer', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app, { bufferMinutes: 60 });
    await createBlockFixture(owner, { localStart, localEnd: `${OPEN_DATE}T13:00` });

    expect(await listSlotTimes(app, trip)).toEqual(['13:00', '14:00']);
  });

  it('includes a busy time', async () => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await createBusyTimeFixture(app, owner, {
      start: `${OPEN_DATE}T11:00${MIDDAY_ZONE.offset}`,
      end: `${OPEN_DATE}T16:00${MIDDAY_ZONE.offset}`,
    });

    expect(await listSlotTimes(app, trip)).toEqual(['06:00', '07:00']);
  });
});

describe('booking settings', () => {
  it.each([
    [{ minNoticeHours: 48 }, 2, []],
    [{ minNoticeHours: 48 }, 3, ['06:00', '07:00']],
    [{ minNoticeHours: 0 }, 0, []],
    [{ minNoticeHours: 0 }, -5, []],
    [{ maxAdvanceDays: 30 }, 30, ['06:00', '07:00']],
    [{ maxAdvanceDays: 30 }, 31, []],
  ])('%j limit the slots %i days from today', async (settings, dayOffset, expectedTimes) => {
    const { trip } = await createOpenBusinessFixture(app, { ...MORNINGS, ...settings });

    expect(await listSlotTimes(app, trip, getRelativeDate(dayOffset))).toEqual(expectedTimes);
  });
});

describe('a guide with weekly hours', () => {
  async function createTeamFixture() {
    const { owner, trip } = await createOpenBusinessFixture(app, MORNINGS);
    const guide = await createMemberFixture(app, owner, 'guide');
    await saveHours(guide, { rules: buildDailyRules('07:00', '12:00') });
    return { owner, guide, trip };
  }

  it('adds their slots, each listed once', async () => {
    const { trip } = await createTeamFixture();

    expect(await listSlotTimes(app, trip)).toEqual(['06:00', '07:00', '08:00']);
  });

  it('comes after the owner', async () => {
    const { owner, trip } = await createTeamFixture();

    const slot = await slotsService.findOpenSlot(trip.id, `${OPEN_DATE}T07:00`);

    expect(slot?.userId).toBe(owner.userId);
  });

  it('takes a slot for which the owner is booked', async () => {
    const { owner, guide, trip } = await createTeamFixture();
    await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T08:00` });

    const slot = await slotsService.findOpenSlot(trip.id, `${OPEN_DATE}T07:00`);

    expect(slot?.userId).toBe(guide.userId);
  });

  it('is closed on a date that the business closed, despite their special hours', async () => {
    const { owner, guide, trip } = await createTeamFixture();
    await putOverride(guide, { windows: [{ start: '08:00', end: '16:00' }] });
    await putOverride(owner);

    expect(await listSlotTimes(app, trip)).toEqual([]);
  });

  it('keeps their hours on a date with special business hours', async () => {
    const { owner, trip } = await createTeamFixture();
    await putOverride(owner, { windows: [{ start: '14:00', end: '18:00' }] });

    expect(await listSlotTimes(app, trip)).toEqual(['07:00', '08:00', '14:00']);
  });

  it('closes a date only for themselves', async () => {
    const { guide, trip } = await createTeamFixture();
    await putOverride(guide);

    expect(await listSlotTimes(app, trip)).toEqual(['06:00', '07:00']);
  });

  it.each([
    ['revoked', sql`status = 'revoked'`],
    ['made a mate', sql`role = 'mate'`],
  ])('takes no bookings once %s', async (_change, assignment) => {
    const { guide, trip } = await createTeamFixture();
    await app.database.executeStatement(sql`
      UPDATE memberships SET ${assignment} WHERE user_id = ${guide.userId}`);

    expect(await listSlotTimes(app, trip)).toEqual(['06:00', '07:00']);
  });
});

describe('GET /public/trips/:id/slots', () => {
  it.each([
    ['an inactive trip', { active: false }, OPEN_DATE, 404],
    ['101 days', {}, getRelativeDate(110), 400],
  ])('refuses %s', async (_request, tripOverrides, endDate, expectedStatus) => {
    const { owner } = await createOpenBusinessFixture(app);
    const trip = await createTripFixture(owner, tripOverrides);

    const response = await app.anonymousApi.get(`/public/trips/${trip.id}/slots`, {
      startDate: OPEN_DATE,
      endDate,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the preview', () => {
  it('counts a start time once, however many trips share it', async () => {
    const { owner } = await createOpenBusinessFixture(app, MORNINGS);
    await createTripFixture(owner);

    const { body } = await owner.api.get('/availability/preview');

    expect(body).toMatchObject({ dayCount: 30, openTimeCount: 58 });
  });

  it.each([
    [120, getRelativeDate(121)],
    [364, getRelativeDate(365)],
    [365, null],
  ])('finds the next open date after %i closed days', async (dayCount, nextOpenDate) => {
    const { owner, trip } = await createOpenBusinessFixture(app);
    await putOverride(owner, { startDate: getRelativeDate(0), endDate: getRelativeDate(dayCount) });

    const { body } = await owner.api.get('/availability/preview');

    expect(body.trips).toMatchObject([{ tripId: trip.id, nextOpenDate }]);
  });
});

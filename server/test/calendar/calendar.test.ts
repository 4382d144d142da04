import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOwnerFixture } from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  createBusyTimeFixture,
  getCalendarDay,
  postBlock,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

it.each([
  ['2099-06-09T20:00', 0],
  ['2099-06-09T22:00', 1],
  ['2099-06-10T23:59', 1],
  ['2099-06-11T00:00', 0],
])('lists a four-hour booking at %s %i times on 2099-06-10', async (localStart, expectedCount) => {
  const { owner, trip } = await createBusinessFixture(app);
  await createBookingFixture(owner, trip, { localStart });

  expect((await getCalendarDay(owner)).bookings).toHaveLength(expectedCount);
});

it('omits a cancelled booking', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  const { id } = await createBookingFixture(owner, trip);

  await owner.api.post(`/bookings/${id}/cancel`);

  expect((await getCalendarDay(owner)).bookings).toEqual([]);
});

it.each([
  ['2099-04-10', 200],
  ['2099-04-11', 400],
  ['2098-12-31', 400],
])('answers 2099-01-01 to %s with %i', async (endDate, expectedStatus) => {
  const owner = await createOwnerFixture(app);

  const response = await owner.api.get('/calendar', { startDate: '2099-01-01', endDate });

  expect(response.status).toBe(expectedStatus);
});

describe('busy times', () => {
  it('name their source to its owner', async () => {
    const owner = await createOwnerFixture(app);
    await createBusyTimeFixture(app, owner);

    expect((await getCalendarDay(owner)).busyTimes).toMatchObject([{ sourceName: 'Family' }]);
  });

  it('hide their source from other members', async () => {
    const owner = await createOwnerFixture(app);
    await createBusyTimeFixture(app, await createMemberFixture(app, owner, 'guide'));

    expect((await getCalendarDay(owner)).busyTimes).toMatchObject([
      { sourceId: null, externalId: null, sourceName: null },
    ]);
  });

  it('include the bookings of a member in another business', async () => {
    const other = await createBusinessFixture(app);
    await createBookingFixture(other.owner, other.trip);
    const owner = await createOwnerFixture(app);
    await createMemberFixture(app, owner, 'guide', { user: other.owner });

    expect((await getCalendarDay(owner)).busyTimes).toMatchObject([
      { localStart: '2099-06-10T08:00' },
    ]);
  });
});

describe('blocks', () => {
  it('can be extended', async () => {
    const owner = await createOwnerFixture(app);
    const { id } = await createBlockFixture(owner);

    await owner.api.patch(`/blocks/${id}`, { localEnd: '2099-06-20T00:00' });

    expect((await getCalendarDay(owner, '2099-06-19')).blocks).toMatchObject([
      { reason: 'Dentist' },
    ]);
  });

  it('can be deleted', async () => {
    const owner = await createOwnerFixture(app);
    const { id } = await createBlockFixture(owner);

    await owner.api.delete(`/blocks/${id}`);

    expect((await getCalendarDay(owner)).blocks).toEqual([]);
  });

  it('must end after they start', async () => {
    const owner = await createOwnerFixture(app);

    const response = await postBlock(owner, { localEnd: '2099-06-10T09:00' });

    expect(response.body.code).toBe('INVALID_TIME_RANGE');
  });
});

import { describe, expect, it } from 'vitest';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  postBooking,
} from '../support/booking-fixtures.js';
import { postPublicBooking } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('when New York skips 02:00 to 03:00 on 2027-03-14', () => {
  it('returns 400 for a skipped localStart', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const response = await postBooking(owner, trip, { localStart: '2027-03-14T02:30' });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'SKIPPED_LOCAL_TIME' });
  });

  it('returns 400 for a skipped localStart of a public booking', async () => {
    const { trip } = await createBusinessFixture(app);

    const response = await postPublicBooking(app, trip, { localStart: '2027-03-14T02:30' });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'SKIPPED_LOCAL_TIME' });
  });

  it('ends a four-hour trip from midnight at 05:00', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const booking = await createBookingFixture(owner, trip, { localStart: '2027-03-14T00:00' });

    expect(booking.localEnd).toBe('2027-03-14T05:00');
  });

  it('stores 07:00 with the daylight offset', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const booking = await createBookingFixture(owner, trip, { localStart: '2027-03-14T07:00' });

    expect(booking.start).toBe('2027-03-14T11:00:00.000Z');
  });
});

describe('when New York repeats 01:00 to 02:00 on 2027-11-07', () => {
  it('reads an ambiguous localStart as standard time', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const booking = await createBookingFixture(owner, trip, { localStart: '2027-11-07T01:30' });

    expect(booking.start).toBe('2027-11-07T06:30:00.000Z');
  });

  it('ends a four-hour trip from midnight at 03:00', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const booking = await createBookingFixture(owner, trip, { localStart: '2027-11-07T00:00' });

    expect(booking.localEnd).toBe('2027-11-07T03:00');
  });
});

it('blocks a whole day whose midnight is skipped', async () => {
  const { owner } = await createBusinessFixture(app, { timeZone: 'America/Santiago' });

  const block = await createBlockFixture(owner, {
    localStart: '2024-09-08T00:00',
    localEnd: '2024-09-09T00:00',
  });

  expect(block).toMatchObject({
    start: '2024-09-08T04:00:00.000Z',
    end: '2024-09-09T03:00:00.000Z',
  });
});

import { expect, it } from 'vitest';
import { createBookingFixture, createBusinessFixture } from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

// Every test only reads these bookings.
const { owner, trip } = await createBusinessFixture(app);
await createBookingFixture(owner, trip, { localStart: '2020-06-10T08:00', guest: { name: 'Ana' } });
await createBookingFixture(owner, trip, { localStart: '2099-06-10T08:00', guest: { name: 'Ben' } });
await createBookingFixture(owner, trip, {
  localStart: '2099-06-11T08:00',
  guest: { name: 'Cy' },
  paymentChoice: 'card_link',
});

async function listGuestNames(query: object) {
  const { body } = await owner.api.get('/bookings', query);
  return body.items.map((booking: { guestName: string }) => booking.guestName);
}

it.each([
  [{}, ['Cy', 'Ben', 'Ana']],
  [{ status: 'upcoming' }, ['Ben', 'Cy']],
  [{ status: 'pending' }, ['Cy']],
  [{ status: 'cancelled' }, []],
  [{ search: ' BEN ' }, ['Ben']],
  [{ search: 'inshore', status: 'confirmed' }, ['Ana', 'Ben']],
])('lists %o as %o', async (query, expectedNames) => {
  expect(await listGuestNames(query)).toEqual(expectedNames);
});

it('continues after the cursor', async () => {
  const { body } = await owner.api.get('/bookings', { limit: 2 });

  expect(await listGuestNames({ limit: 2, cursor: body.nextCursor })).toEqual(['Ana']);
});

it('returns no cursor on a full last page', async () => {
  const { body } = await owner.api.get('/bookings', { limit: 3 });

  expect(body.nextCursor).toBeNull();
});

import { describe, expect, it } from 'vitest';
import { createBookingFixture, createBusinessFixture } from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const CONTACT = { name: 'José O’Brien', phone: '(239) 555-0142', email: 'jose@example.com' };

async function createGuest() {
  const { owner, trip } = await createBusinessFixture(app);
  const { guestId } = await createBookingFixture(owner, trip, { guest: CONTACT });
  return {
    owner,
    guestId,
    bookAgain: (guest: object) =>
      createBookingFixture(owner, trip, { localStart: '2099-07-01T08:00', guest }),
    reloadGuest: async () => (await owner.api.get(`/guests/${guestId}`)).body,
  };
}

describe('booking again', () => {
  it('reuses the guest whose email matches in another case', async () => {
    const { guestId, bookAgain } = await createGuest();

    const booking = await bookAgain({ name: 'José', email: ' JOSE@example.com ' });

    expect(booking.guestId).toBe(guestId);
  });

  it('shows the entered name on a booking that shares an email', async () => {
    const { bookAgain } = await createGuest();

    const booking = await bookAgain({ name: 'Maria O’Brien', email: CONTACT.email });

    expect(booking.guestName).toBe('Maria O’Brien');
  });

  it('reuses the guest selected by id', async () => {
    const { guestId, bookAgain, reloadGuest } = await createGuest();

    await bookAgain({ id: guestId, name: CONTACT.name });

    expect((await reloadGuest()).bookingCount).toBe(2);
  });

  it('creates another guest when only the name matches', async () => {
    const { guestId, bookAgain } = await createGuest();

    expect((await bookAgain({ name: CONTACT.name })).guestId).not.toBe(guestId);
  });

  it('keeps stored contact details that are left blank', async () => {
    const { guestId, bookAgain, reloadGuest } = await createGuest();

    await bookAgain({ id: guestId, name: CONTACT.name, phone: '', email: ' ' });

    expect(await reloadGuest()).toMatchObject(CONTACT);
  });

  it('stores a new phone number', async () => {
    const { bookAgain, reloadGuest } = await createGuest();

    await bookAgain({ ...CONTACT, phone: '239.555.0199' });

    expect((await reloadGuest()).phone).toBe('239.555.0199');
  });
});

it.each([
  ["jose  o'brien", 1],
  ['OBRIEN', 1],
  ['Jose@Example', 1],
  ['239-555-0142', 1],
  ['239\u2011555\u20110142', 1],
  ['+1 239 555 0142', 1],
  ['%', 0],
  ['dana', 0],
])('finds for the search %s %i guests', async (search, expectedCount) => {
  const { owner } = await createGuest();

  const { body } = await owner.api.get('/guests', { search });

  expect(body.items).toHaveLength(expectedCount);
});

it('pages guests by name', async () => {
  const { owner, bookAgain } = await createGuest();
  await bookAgain({ name: 'Åsa Berg' });
  const { body: firstPage } = await owner.api.get('/guests', { limit: 1 });

  const { body } = await owner.api.get('/guests', { limit: 1, cursor: firstPage.nextCursor });

  expect(body).toMatchObject({ items: [{ name: CONTACT.name }], nextCursor: null });
});

it('changes only the fields of an update', async () => {
  const { owner, guestId } = await createGuest();

  const response = await owner.api.patch(`/guests/${guestId}`, {
    phone: null,
    notes: 'Fly\r\nonly',
  });

  expect(response.body).toMatchObject({ ...CONTACT, phone: null, notes: 'Fly\nonly' });
});

it('returns 409 when an update takes the email of another guest', async () => {
  const { owner, bookAgain } = await createGuest();
  const { guestId } = await bookAgain({ name: 'Lee Park' });

  const response = await owner.api.patch(`/guests/${guestId}`, { email: CONTACT.email });

  expect(response.body.code).toBe('GUEST_EMAIL_TAKEN');
});

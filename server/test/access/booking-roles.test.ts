import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createMemberFixture } from '../support/account-fixtures.js';
import {
  createBookingFixture,
  createBusinessFixture,
  getBooking,
  postBlock,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function createTeam(role: 'guide' | 'mate') {
  const { owner, trip } = await createBusinessFixture(app);
  return { owner, trip, member: await createMemberFixture(app, owner, role) };
}

describe('a guide', () => {
  it('sees the booking of another member without actions', async () => {
    const { owner, trip, member } = await createTeam('guide');
    const { id } = await createBookingFixture(owner, trip);

    expect((await getBooking(member, id)).allowedActions).toEqual([]);
  });

  it('cannot cancel the booking of another member', async () => {
    const { owner, trip, member } = await createTeam('guide');
    const { id } = await createBookingFixture(owner, trip);

    expect((await member.api.post(`/bookings/${id}/cancel`)).status).toBe(403);
  });

  it('cannot book another member', async () => {
    const { owner, trip, member } = await createTeam('guide');

    expect((await postBooking(member, trip, { assignedUserId: owner.userId })).status).toBe(403);
  });

  it('cannot reassign their own booking', async () => {
    const { owner, trip, member } = await createTeam('guide');
    const { id } = await createBookingFixture(member, trip);

    const response = await member.api.patch(`/bookings/${id}`, { assignedUserId: owner.userId });

    expect(response.status).toBe(403);
  });

  it('cannot block the whole business', async () => {
    const { member } = await createTeam('guide');

    expect((await postBlock(member, { userId: null })).status).toBe(403);
  });

  it.each([
    [
      'assignedUserId',
      'card_link',
      ['confirm', 'cancel', 'edit', 'recordPayment', 'sendPaymentLink'],
    ],
    [
      'assignedUserId',
      'none',
      ['cancel', 'complete', 'markNoShow', 'edit', 'recordPayment', 'sendPaymentLink'],
    ],
    ['mateUserId', 'card_link', ['recordPayment']],
    ['mateUserId', 'none', ['complete', 'markNoShow', 'recordPayment']],
  ])(
    'as the %s of a past booking with paymentChoice %s may %j',
    async (field, paymentChoice, expectedActions) => {
      const { owner, trip, member } = await createTeam('guide');
      const { id } = await createBookingFixture(owner, trip, {
        localStart: '2020-06-10T08:00',
        paymentChoice,
        [field]: member.userId,
      });

      expect((await getBooking(member, id)).allowedActions).toEqual(expectedActions);
    },
  );
});

describe('a mate', () => {
  it('cannot create a booking', async () => {
    const { trip, member } = await createTeam('mate');

    expect((await postBooking(member, trip)).status).toBe(403);
  });

  it('cannot be the assignedUserId', async () => {
    const { owner, trip, member } = await createTeam('mate');

    const response = await postBooking(owner, trip, { assignedUserId: member.userId });

    expect(response.body.code).toBe('INVALID_ASSIGNEE');
  });

  it.each(['/bookings', '/guests'])('sees nothing of an unassigned booking on %s', async (path) => {
    const { owner, trip, member } = await createTeam('mate');
    await createBookingFixture(owner, trip);

    expect((await member.api.get(path)).body.items).toEqual([]);
  });

  it.each([
    ['/bookings', { search: 'dana' }],
    ['/guests', { search: 'dana' }],
    ['/calendar', { startDate: '2099-06-10', endDate: '2099-06-10' }],
    ['/home', {}],
  ])('gets neither the guest nor the id of an unassigned booking from %s', async (path, query) => {
    const { owner, trip, member } = await createTeam('mate');
    const { id } = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });
    await postBlock(owner, { userId: null });

    const response = await member.api.get(path, query).expect(200);

    expect(response.text).not.toMatch(new RegExp(`Dana|${id}`));
  });

  it('has no unassigned booking in their pending count', async () => {
    const { owner, trip, member } = await createTeam('mate');
    await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });

    expect((await member.api.get('/home')).body.pendingCount).toBe(0);
  });

  it('sees an unassigned booking that overlaps their own as an anonymous busy time', async () => {
    const { owner, trip, member } = await createTeam('mate');
    const guide = await createMemberFixture(app, owner, 'guide');
    const { id } = await createBookingFixture(owner, trip, { mateUserId: member.userId });
    const other = await createBookingFixture(guide, trip);
    await app.database.executeStatement(sql`
      UPDATE bookings SET mate_user_id = ${owner.userId} WHERE id = ${other.id}`);

    expect((await getBooking(member, id)).conflicts).toMatchObject([
      { kind: 'busy', id: null, title: null },
    ]);
  });

  it('may close out an assigned booking that has ended', async () => {
    const { owner, trip, member } = await createTeam('mate');
    const { id } = await createBookingFixture(owner, trip, {
      localStart: '2020-06-10T08:00',
      mateUserId: member.userId,
    });

    expect((await getBooking(member, id)).allowedActions).toEqual([
      'complete',
      'markNoShow',
      'recordPayment',
    ]);
  });
});

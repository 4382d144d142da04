import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  generateEmail,
  type MemberFixture,
} from '../support/account-fixtures.js';
import { createBookingFixture } from '../support/booking-fixtures.js';
import {
  createThreadFixture,
  getUnreadCount,
  listConversations,
  listMessages,
  postMessage,
  sendReply,
} from '../support/message-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function markRead(member: MemberFixture, guestId: string, messageIndex = 0) {
  const lastMessageId = (await listMessages(member, guestId))[messageIndex].id;
  await member.api.post(`/conversations/${guestId}/read`, { lastMessageId }).expect(204);
}

describe('an inbox with two conversations', async () => {
  const { owner, trip, booking, guestId } = await createThreadFixture(app);
  const otherBooking = await createBookingFixture(owner, trip, {
    localStart: '2099-06-11T08:00',
    guest: { name: 'José Park', email: generateEmail() },
  });
  await postMessage(owner, guestId, { body: 'We’ll meet at the café.' });
  await postMessage(owner, otherBooking.guestId, { body: 'Bring a hat.' });
  await sendReply(app, booking, { text: 'Which one?' });

  it('lists each guest’s latest message, latest first', async () => {
    expect(await listConversations(owner)).toMatchObject([
      { guestName: 'Dana Whitfield', preview: 'Which one?', direction: 'in', unreadCount: 1 },
      { guestName: 'José Park', preview: 'Bring a hat.', direction: 'out', unreadCount: 0 },
    ]);
  });

  it.each([
    ['/conversations', { preview: 'Bring a hat.' }],
    ['/conversations/:guestId/messages', { body: 'We’ll meet at the café.' }],
  ])('continues %s from nextCursor', async (route, expectedItem) => {
    const path = route.replace(':guestId', guestId);
    const { body: firstPage } = await owner.api.get(path, { limit: 1 });

    const { body } = await owner.api.get(path, { limit: 1, cursor: firstPage.nextCursor });

    expect(body).toMatchObject({ items: [expectedItem], nextCursor: null });
  });

  it.each([
    ['jose', 'Bring a hat.'],
    [' CAFE ', 'We’ll meet at the café.'],
    ["we'll mee", 'We’ll meet at the café.'],
  ])('finds %j', async (search, preview) => {
    expect(await listConversations(owner, search)).toMatchObject([{ preview }]);
  });

  it.each(['tarpon', '%', '\\ & ! :*'])('finds nothing for %j', async (search) => {
    expect(await listConversations(owner, search)).toEqual([]);
  });

  it('returns the guest and their next booking with a thread', async () => {
    const { body } = await owner.api.get(`/conversations/${guestId}/messages`);

    expect(body).toMatchObject({ guest: { id: guestId }, nextBooking: { id: booking.id } });
  });

  it('is hidden from another business', async () => {
    const otherOwner = await createOwnerFixture(app);

    expect(await listConversations(otherOwner)).toEqual([]);
    await otherOwner.api.get(`/conversations/${guestId}/messages`).expect(404);
    await postMessage(otherOwner, guestId).expect(404);
  });
});

describe('unread messages', () => {
  async function createUnreadFixture() {
    const thread = await createThreadFixture(app);
    const guide = await createMemberFixture(app, thread.owner, 'guide');
    await sendReply(app, thread.booking);
    return { ...thread, guide };
  }

  it('are read per member', async () => {
    const { owner, guide, guestId } = await createUnreadFixture();

    await markRead(guide, guestId);

    expect([await getUnreadCount(guide), await getUnreadCount(owner)]).toEqual([0, 1]);
  });

  it('stay unread when they are later than lastMessageId', async () => {
    const { owner, booking, guestId } = await createUnreadFixture();
    await sendReply(app, booking);

    await markRead(owner, guestId, 1);

    expect(await getUnreadCount(owner)).toBe(1);
  });

  it('are read for the team once a member reads and answers them', async () => {
    const { owner, guide, guestId } = await createUnreadFixture();
    await markRead(guide, guestId);

    await postMessage(guide, guestId);

    expect(await getUnreadCount(owner)).toBe(0);
  });

  it('stay unread when a member writes without having read them', async () => {
    const { owner, guide, guestId } = await createUnreadFixture();

    await postMessage(guide, guestId);

    expect(await getUnreadCount(owner)).toBe(1);
  });
});

describe('a mate', () => {
  /** The guest replied about two bookings, and the mate works only the first. */
  async function createMateFixture() {
    const { owner, trip, booking, guest, guestId } = await createThreadFixture(app);
    const mate = await createMemberFixture(app, owner, 'mate');
    await owner.api.patch(`/bookings/${booking.id}`, { mateUserId: mate.userId }).expect(200);
    const localStart = '2099-06-01T08:00';
    const otherBooking = await createBookingFixture(owner, trip, { guest, localStart });
    await sendReply(app, booking, { text: 'Assigned' });
    await sendReply(app, otherBooking, { text: 'Hidden' });
    return { owner, mate, booking, otherBooking, guestId };
  }

  it('sees only the messages of assigned bookings', async () => {
    const { mate, guestId } = await createMateFixture();

    expect(await listMessages(mate, guestId)).toMatchObject([{ body: 'Assigned' }]);
    expect(await listConversations(mate)).toMatchObject([{ preview: 'Assigned', unreadCount: 1 }]);
    expect(await listConversations(mate, 'Hidden')).toEqual([]);
    expect(await getUnreadCount(mate)).toBe(1);
  });

  it('loses the conversation and its unread count when unassigned', async () => {
    const { owner, mate, booking, guestId } = await createMateFixture();

    await owner.api.patch(`/bookings/${booking.id}`, { mateUserId: null }).expect(200);

    expect(await listConversations(mate)).toEqual([]);
    expect(await getUnreadCount(mate)).toBe(0);
    await postMessage(mate, guestId).expect(404);
  });

  it('writes about their latest booking when none is upcoming', async () => {
    const { owner, mate, booking, guestId } = await createMateFixture();
    await owner.api.post(`/bookings/${booking.id}/cancel`);

    const { body } = await postMessage(mate, guestId).expect(201);

    expect(body.bookingId).toBe(booking.id);
  });

  it('cannot write about a booking that is not assigned', async () => {
    const { mate, otherBooking, guestId } = await createMateFixture();

    await postMessage(mate, guestId, { bookingId: otherBooking.id }).expect(404);
  });

  it('cannot retry a message of a booking that is not assigned', async () => {
    const { owner, mate, otherBooking, guestId } = await createMateFixture();
    const { body: message } = await postMessage(owner, guestId, { bookingId: otherBooking.id });

    await mate.api.post(`/messages/${message.id}/retry`).expect(404);
  });
});

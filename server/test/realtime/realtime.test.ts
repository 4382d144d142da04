import { ConsoleLogger } from '@nestjs/common';
import { io, type Socket } from 'socket.io-client';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { AppOptions } from '../../src/common/config/app-options.js';
import { createApp } from '../../src/create-app.js';
import { createMemberFixture, type MemberFixture } from '../support/account-fixtures.js';
import { createBookingFixture, postBooking } from '../support/booking-fixtures.js';
import { createThreadFixture, postMessage, sendReply } from '../support/message-fixtures.js';
import { getMembershipId } from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

// Requests go to `app` and sockets to `secondApp`, so every event passes through PostgreSQL.
const app = await createTestApp();
const secondApp = await createApp(
  app.nestApp.get(AppOptions),
  new ConsoleLogger({ logLevels: ['error'] }),
);
await secondApp.listen(0, '127.0.0.1');
const secondUrl = await secondApp.getUrl();
afterAll(() => secondApp.close());

function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

function createSocket(token: unknown) {
  const socket = io(secondUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

async function connectSocket({ token }: MemberFixture) {
  const socket = createSocket(token);
  await waitForEvent(socket, 'connect');
  return socket;
}

async function createCrewFixture() {
  const thread = await createThreadFixture(app);
  const { owner, booking } = thread;
  const mate = await createMemberFixture(app, owner, 'mate');
  const assignMate = (mateUserId: string | null) =>
    owner.api.patch(`/bookings/${booking.id}`, { mateUserId }).expect(200);
  return { ...thread, mate, assignMate };
}

describe('authentication', () => {
  it.each(['unknown', undefined, { length: 1 }])('refuses the token %j', async (token) => {
    const error = await waitForEvent(createSocket(token), 'connect_error');

    expect(error).toMatchObject({ message: 'UNAUTHORIZED' });
  });

  it('closes the socket of a revoked member', async () => {
    const { owner, mate } = await createCrewFixture();
    const disconnection = waitForEvent(await connectSocket(mate), 'disconnect');

    await owner.api.post(`/members/${await getMembershipId(mate)}/revoke`);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('closes the socket of a user who signs out', async () => {
    const { owner } = await createCrewFixture();
    const disconnection = waitForEvent(await connectSocket(owner), 'disconnect');

    await owner.api.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('booking:changed', () => {
  it('carries ids only', async () => {
    const { owner, booking, guestId } = await createCrewFixture();
    const event = waitForEvent(await connectSocket(owner), 'booking:changed');

    await owner.api.post(`/bookings/${booking.id}/cancel`);

    expect(await event).toEqual({ businessId: owner.business.id, bookingId: booking.id, guestId });
  });

  it('is not emitted for another business or a refused booking', async () => {
    const { owner, trip, booking } = await createCrewFixture();
    const firstEvent = waitForEvent(await connectSocket(owner), 'booking:changed');

    await createThreadFixture(app);
    await postBooking(owner, trip).expect(409);
    await owner.api.post(`/bookings/${booking.id}/cancel`);

    expect(await firstEvent).toMatchObject({ bookingId: booking.id });
  });

  it('reaches a mate for an assigned booking only', async () => {
    const { owner, mate, trip, booking, assignMate } = await createCrewFixture();
    const firstEvent = waitForEvent(await connectSocket(mate), 'booking:changed');

    await createBookingFixture(owner, trip, { localStart: '2099-06-11T08:00' });
    await assignMate(mate.userId);

    expect(await firstEvent).toMatchObject({ bookingId: booking.id });
  });

  it('reaches a mate who is unassigned', async () => {
    const { mate, booking, assignMate } = await createCrewFixture();
    const socket = await connectSocket(mate);
    await Promise.all([waitForEvent(socket, 'booking:changed'), assignMate(mate.userId)]);
    const event = waitForEvent(socket, 'booking:changed');

    await assignMate(null);

    expect(await event).toMatchObject({ bookingId: booking.id });
  });
});

describe('message events', () => {
  it.each(['message:new', 'message:changed'])('emits %s for a sent message', async (eventName) => {
    const { owner, guestId } = await createCrewFixture();
    const guide = await createMemberFixture(app, owner, 'guide');
    const event = waitForEvent(await connectSocket(guide), eventName);

    const { body: message } = await postMessage(owner, guestId);

    expect(await event).toMatchObject({ guestId, messageId: message.id });
  });

  it('emits message:new to a mate for an assigned booking only', async () => {
    const { owner, mate, trip, guest, booking, assignMate } = await createCrewFixture();
    await assignMate(mate.userId);
    const localStart = '2099-06-11T08:00';
    const otherBooking = await createBookingFixture(owner, trip, { guest, localStart });
    const firstEvent = waitForEvent(await connectSocket(mate), 'message:new');

    await sendReply(app, otherBooking);
    await sendReply(app, booking);

    expect(await firstEvent).toMatchObject({ bookingId: booking.id });
  });
});

describe('a dropped database connection', () => {
  async function dropSubscriptions(member: MemberFixture) {
    const disconnection = waitForEvent(await connectSocket(member), 'disconnect');
    await app.database.executeStatement(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query ~ '^(LISTEN "socket|SELECT pg_notify)'`);
    await disconnection;
  }

  it('delivers again after as many drops as the pool has slots', async () => {
    const { owner, booking } = await createCrewFixture();
    await dropSubscriptions(owner);
    await dropSubscriptions(owner);
    const event = waitForEvent(await connectSocket(owner), 'booking:changed');

    await owner.api.post(`/bookings/${booking.id}/cancel`);

    expect(await event).toMatchObject({ bookingId: booking.id });
  });
});

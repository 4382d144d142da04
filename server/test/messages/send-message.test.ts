import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { countStatuses } from '../support/api-client.js';
import { createBookingFixture } from '../support/booking-fixtures.js';
import {
  createThreadFixture,
  listMessages,
  postMessage,
  sendInboundEmail,
  sendReply,
} from '../support/message-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const SUBJECT = /^Your Half-Day Inshore on Wed, Jun 10, 2099$/;

/** Runs the next attempt of every delivery without waiting for its backoff. */
async function runNextAttempt() {
  await app.waitForJobs();
  await app.database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    FROM graphile_worker.jobs WHERE task_identifier = 'deliver_message'`);
  await app.waitForJobs();
}

describe('POST /messages', () => {
  it('attaches the message to the guest’s next booking', async () => {
    const { owner, booking, guestId } = await createThreadFixture(app);

    const { body } = await postMessage(owner, guestId, { body: ' One\r\nTwo ' }).expect(201);

    expect(body).toMatchObject({ bookingId: booking.id, direction: 'out', body: 'One\nTwo' });
  });

  it('sends one email for concurrent requests with the same id', async () => {
    const { owner, guest, guestId } = await createThreadFixture(app);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postMessage(owner, guestId, { id })));
    await app.waitForJobs();

    expect(countStatuses(responses)).toEqual({ 201: 3 });
    expect(app.mailSink.listEmails(guest.email, SUBJECT)).toHaveLength(1);
  });

  it('returns 422 when id is reused with another body', async () => {
    const { owner, guestId } = await createThreadFixture(app);
    const { body: message } = await postMessage(owner, guestId);

    await postMessage(owner, guestId, { id: message.id, body: 'Changed' }).expect(422);
  });

  it.each([
    ['blank', ' \n'],
    ['above 5,000 characters', 'x'.repeat(5001)],
  ])('returns 400 when body is %s', async (_description, body) => {
    const { owner, guestId } = await createThreadFixture(app);

    await postMessage(owner, guestId, { body }).expect(400);
  });

  it('returns 409 for a guest without an email address', async () => {
    const { owner, guestId } = await createThreadFixture(app, { guest: { name: 'Lee Park' } });

    const { body } = await postMessage(owner, guestId).expect(409);

    expect(body.code).toBe('GUEST_WITHOUT_EMAIL');
  });

  it('returns 404 when bookingId belongs to another guest', async () => {
    const { owner, trip, guestId } = await createThreadFixture(app);
    const otherBooking = await createBookingFixture(owner, trip, {
      localStart: '2099-06-11T08:00',
    });

    await postMessage(owner, guestId, { bookingId: otherBooking.id }).expect(404);
  });
});

describe('the email', () => {
  it('escapes the body in its HTML part', async () => {
    const { owner, guest, guestId } = await createThreadFixture(app);

    await postMessage(owner, guestId, { body: 'Seas <b>2 ft' });

    const email = await app.mailSink.waitForEmail(guest.email, SUBJECT);
    expect(email.html).toContain('Seas &lt;b>2 ft');
  });

  it('continues the guest’s mail thread', async () => {
    const { owner, booking, guest, guestId } = await createThreadFixture(app);
    const { body: firstMessage } = await postMessage(owner, guestId);
    await sendReply(app, booking, { messageId: '<dana-1@example.com>', subject: 'Parking' });

    await postMessage(owner, guestId);

    expect(await app.mailSink.waitForEmail(guest.email, /^Re: Parking$/)).toMatchObject({
      inReplyTo: '<dana-1@example.com>',
      references: [`<${firstMessage.id}@reply.skiffbook.test>`, '<dana-1@example.com>'],
    });
  });

  it('has a working reply address when the guest has no upcoming booking', async () => {
    const { owner, booking, guest, guestId } = await createThreadFixture(app);
    await owner.api.post(`/bookings/${booking.id}/cancel`);
    await postMessage(owner, guestId);
    const email = await app.mailSink.waitForEmail(guest.email, /^A message from Pine Island/);

    await sendInboundEmail(app, { to: email.replyTo?.text });

    expect(await listMessages(owner, guestId)).toMatchObject([
      { direction: 'in', bookingId: null },
      { direction: 'out', bookingId: null },
    ]);
  });

  it('gains no header from a line break in the business name', async () => {
    const { owner, guest, guestId } = await createThreadFixture(app);
    await app.database.executeStatement(sql`
      UPDATE businesses SET name = ${'Pine\r\nX-Extra: 1'} WHERE id = ${owner.business.id}`);

    await postMessage(owner, guestId);

    const email = await app.mailSink.waitForEmail(guest.email, SUBJECT);
    expect(email.headers.has('x-extra')).toBe(false);
  });
});

describe('deliveryStatus', () => {
  async function postRejectedMessage(responseCode: number) {
    const { owner, guest, guestId } = await createThreadFixture(app);
    await app.waitForJobs();
    app.mailSink.rejectRecipient(guest.email, responseCode);
    const { body: message } = await postMessage(owner, guestId);
    await app.waitForJobs();
    const getStatus = async () => (await listMessages(owner, guestId))[0].deliveryStatus;
    return { owner, guest, message, getStatus };
  }

  it('is failed after one SMTP 5xx', async () => {
    const { getStatus } = await postRejectedMessage(550);

    expect(await getStatus()).toBe('failed');
  });

  it('is failed after the third SMTP 4xx', async () => {
    const { getStatus } = await postRejectedMessage(451);

    await runNextAttempt();
    await runNextAttempt();

    expect(await getStatus()).toBe('failed');
  });

  it('is sent when the attempt after an SMTP 4xx succeeds', async () => {
    const { guest, getStatus } = await postRejectedMessage(451);
    app.mailSink.acceptRecipient(guest.email);

    await runNextAttempt();

    expect(await getStatus()).toBe('sent');
  });

  it('is sent after a failed message is retried', async () => {
    const { owner, guest, message, getStatus } = await postRejectedMessage(550);
    app.mailSink.acceptRecipient(guest.email);

    await owner.api.post(`/messages/${message.id}/retry`).expect(200);

    await expect.poll(getStatus).toBe('sent');
  });

  it('stays sent when a sent message is retried', async () => {
    const { owner, guestId } = await createThreadFixture(app);
    const { body: message } = await postMessage(owner, guestId);
    await app.waitForJobs();

    const { body } = await owner.api.post(`/messages/${message.id}/retry`).expect(200);

    expect(body.deliveryStatus).toBe('sent');
  });
});

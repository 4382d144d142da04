import { randomUUID } from 'node:crypto';
import { createTransport, type SendMailOptions } from 'nodemailer';
import sql from 'sql-template-tag';
import { InboundSmtpServer } from '../../src/messages/inbound/inbound-smtp-server.js';
import { buildReplyAddress } from '../../src/messages/reply-address.js';
import { generateEmail, type MemberFixture } from './account-fixtures.js';
import { createBookingFixture, createBusinessFixture } from './booking-fixtures.js';
import type { TestApp } from './test-app.js';

/** A business in which Dana Whitfield has an email address and a booking. */
export async function createThreadFixture(app: TestApp, bookingOverrides: object = {}) {
  const { owner, trip } = await createBusinessFixture(app);
  const guest = { name: 'Dana Whitfield', email: generateEmail() };
  const booking = await createBookingFixture(owner, trip, { guest, ...bookingOverrides });
  return { owner, trip, booking, guest, guestId: booking.guestId as string };
}

export function postMessage(member: MemberFixture, guestId: string, overrides: object = {}) {
  const request = { id: randomUUID(), guestId, body: 'Meet at the ramp.', ...overrides };
  return member.api.post('/messages', request);
}

export async function listMessages(member: MemberFixture, guestId: string) {
  return (await member.api.get(`/conversations/${guestId}/messages`).expect(200)).body.items;
}

export async function listConversations(member: MemberFixture, search?: string) {
  return (await member.api.get('/conversations', { search }).expect(200)).body.items;
}

export async function getUnreadCount(member: MemberFixture) {
  return (await member.api.get('/conversations/unread-count').expect(200)).body.unreadCount;
}

export async function getReplyAddress(app: TestApp, booking: { id: string }) {
  const { replyToken } = await app.database.queryRow(sql`
    SELECT reply_token AS "replyToken" FROM bookings WHERE id = ${booking.id}`);
  return buildReplyAddress(replyToken, app.config.inboundMailDomain);
}

export function sendInboundEmail(app: TestApp, email: SendMailOptions) {
  const port = app.nestApp.get(InboundSmtpServer).getPort();
  return createTransport({ host: '127.0.0.1', port }).sendMail({
    from: 'dana@example.com',
    subject: 'Re: Your trip',
    text: 'Is there parking?',
    ...email,
  });
}

export async function sendReply(app: TestApp, booking: { id: string }, email?: SendMailOptions) {
  return sendInboundEmail(app, { to: await getReplyAddress(app, booking), ...email });
}

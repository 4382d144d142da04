import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import {
  type Account,
  callApi,
  createBookingFixture,
  createBusinessFixture,
  generateEmail,
} from './api';
import { SERVER_PORT } from './environment';
import { waitForEmail } from './mail';

const inboundTransport = createTransport({ host: '127.0.0.1', port: SERVER_PORT + 3 });

/** Dana Whitfield, who has an email address and a booking tomorrow. */
export async function createThreadFixture() {
  const { owner, trip } = await createBusinessFixture();
  const guest = { name: 'Dana Whitfield', phone: '(239) 555-0142', email: generateEmail() };
  const booking = await createBookingFixture(owner, trip, { guest });
  return { owner, booking, email: guest.email, threadPath: `/inbox/${booking.guestId}` };
}

export function sendMessage(account: Account, guestId: string, body: string) {
  return callApi(account, 'POST', '/messages', { id: randomUUID(), guestId, body });
}

/** Answers the guest's latest email over SMTP, quoting it as Gmail does. */
export async function sendGuestReply(guestEmail: string, text: string) {
  const original = await waitForEmail(guestEmail, /./);
  const attribution = 'On Fri, Mar 12, 2027 at 4:10 PM Matlacha Flats wrote:';
  await inboundTransport.sendMail({
    from: guestEmail,
    to: original.replyTo?.[0].address,
    subject: `Re: ${original.subject}`,
    text: `${text}\n\n${attribution}\n\n${original.text.replace(/^/gm, '> ')}`,
  });
}

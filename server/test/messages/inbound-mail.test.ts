import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { SendMailOptions } from 'nodemailer';
import { describe, expect, it } from 'vitest';
import {
  createThreadFixture,
  getReplyAddress,
  listMessages,
  sendInboundEmail,
  sendReply,
} from '../support/message-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

/** Returns the messages that `email` adds to a new thread. */
async function receiveEmail(email: SendMailOptions, envelopeSender = 'dana@example.com') {
  const { owner, booking, guestId } = await createThreadFixture(app);
  const to = await getReplyAddress(app, booking);
  await sendInboundEmail(app, { envelope: { from: envelopeSender, to }, ...email });
  return listMessages(owner, guestId);
}

describe.each(['gmail', 'outlook', 'apple-mail'])('a reply from %s', async (clientName) => {
  const source = await readFile(new URL(`fixtures/${clientName}.eml`, import.meta.url), 'utf8');
  const removePart = (subtype: string) =>
    source.replace(new RegExp(`^--.+\\nContent-Type: text/${subtype}[^]+?^(?=--)`, 'm'), '');

  it.each([
    ['both parts', source],
    ['only HTML', removePart('plain')],
    ['only text', removePart('html')],
  ])('is stored with its history folded when it has %s', async (_parts, raw) => {
    expect(await receiveEmail({ raw })).toMatchObject([
      {
        direction: 'in',
        body: 'We’ll be there.\n\nIs there parking?',
        fullText: expect.stringContaining('Meet at the ramp.'),
        senderEmail: 'dana@example.com',
      },
    ]);
  });
});

describe('content', () => {
  it('keeps the text after a sign-off in fullText', async () => {
    const text = 'See you then.\n\nCheers,\nDana\n\nPS: we are four now.';

    expect(await receiveEmail({ text })).toMatchObject([{ body: 'See you then.', fullText: text }]);
  });

  it('has no fullText when nothing is folded', async () => {
    expect(await receiveEmail({ text: 'Yes.\r\n' })).toMatchObject([{ fullText: null }]);
  });

  it('shows a reply that consists of a sign-off', async () => {
    expect(await receiveEmail({ text: 'Cheers!\n\n> Meet at the ramp.' })).toMatchObject([
      { body: 'Cheers!' },
    ]);
  });

  it('notes the attachment of an email without text', async () => {
    const attachments = [{ filename: 'license.pdf', content: 'PDF' }];

    expect(await receiveEmail({ text: '> Meet at the ramp.', attachments })).toMatchObject([
      { body: '', attachmentNames: ['license.pdf'] },
    ]);
  });

  it('keeps a text part that precedes an unrelated HTML part', async () => {
    const raw = [
      'Content-Type: multipart/mixed; boundary=part\n',
      '--part\nContent-Type: text/plain\n\nWe are four.',
      '--part\nContent-Type: text/html\n\n<p>Is there parking?</p>',
      '--part--',
    ].join('\n');

    expect(await receiveEmail({ raw })).toMatchObject([
      { body: 'We are four.\n\nIs there parking?' },
    ]);
  });

  it('uses the subject of an empty email as its body', async () => {
    expect(await receiveEmail({ text: '', subject: 'Running late' })).toMatchObject([
      { body: 'Running late' },
    ]);
  });

  it('refuses an email without text, subject or attachment with 554', async () => {
    await expect(receiveEmail({ text: '', subject: '' })).rejects.toMatchObject({
      responseCode: 554,
    });
  });

  it('removes NUL characters', async () => {
    expect(await receiveEmail({ text: 'Ye\0s' })).toMatchObject([{ body: 'Yes' }]);
  });

  it('truncates body to 5,000 characters', async () => {
    const [message] = await receiveEmail({ text: 'x'.repeat(100_000) });

    expect(message.body).toBe(`${'x'.repeat(5000)}…`);
  });

  it('stores a text on which the reply parser backtracks', async () => {
    expect(await receiveEmail({ text: '2027 from <'.repeat(1800) })).toHaveLength(1);
  });

  it('reads the text part when the HTML is nested too deeply', async () => {
    expect(await receiveEmail({ html: '<div>'.repeat(50_000) })).toMatchObject([
      { body: 'Is there parking?' },
    ]);
  });

  it('refuses an email above 25 MB with 552', async () => {
    const raw = `Subject: Video\r\n\r\n${`${'x'.repeat(998)}\r\n`.repeat(26_300)}`;

    await expect(receiveEmail({ raw })).rejects.toMatchObject({ responseCode: 552 });
  });
});

describe('automatic mail', () => {
  it.each([
    ['Auto-Submitted', 'auto-replied'],
    ['Auto-Submitted', 'Auto-Generated'],
    ['Precedence', 'bulk'],
    ['X-Autoreply', 'yes'],
  ])('ignores an email with %s: %s', async (name, value) => {
    expect(await receiveEmail({ headers: { [name]: value } })).toEqual([]);
  });

  it('ignores a bounce', async () => {
    expect(await receiveEmail({}, '')).toEqual([]);
  });

  it('stores an email with Auto-Submitted: no', async () => {
    expect(await receiveEmail({ headers: { 'Auto-Submitted': 'no' } })).toHaveLength(1);
  });
});

describe('recipients', () => {
  it.each(
    [`reply-${randomUUID()}`, 'reply-1', 'sam'].map((name) => `${name}@reply.skiffbook.test`),
  )('refuses unknown recipient %# with 550', async (to) => {
    await expect(sendInboundEmail(app, { to })).rejects.toMatchObject({ responseCode: 550 });
  });

  it('refuses a valid reply token at another domain', async () => {
    const { booking } = await createThreadFixture(app);
    const to = (await getReplyAddress(app, booking)).replace(/@.+/, '@example.com');

    await expect(sendInboundEmail(app, { to })).rejects.toMatchObject({ responseCode: 550 });
  });

  it('accepts a reply address in upper case', async () => {
    const { owner, booking, guestId } = await createThreadFixture(app);

    await sendInboundEmail(app, { to: (await getReplyAddress(app, booking)).toUpperCase() });

    expect(await listMessages(owner, guestId)).toMatchObject([{ bookingId: booking.id }]);
  });

  it('stores a repeated Message-ID once', async () => {
    const { owner, booking, guestId } = await createThreadFixture(app);
    const email = { messageId: '<repeated@example.com>' };

    await Promise.all([sendReply(app, booking, email), sendReply(app, booking, email)]);

    expect(await listMessages(owner, guestId)).toHaveLength(1);
  });
});

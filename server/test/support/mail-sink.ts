import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startMailSink() {
  const deliveries: { recipient: string; email: ParsedMail }[] = [];
  const rejectionCodes = new Map<string, number>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = rejectionCodes.get(address);
      callback(responseCode ? Object.assign(new Error('Rejected'), { responseCode }) : null);
    },
    async onData(stream, session, callback) {
      const email = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo)
        deliveries.push({ recipient: address, email });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function listEmails(recipient: string, subject = /./) {
    return deliveries
      .filter((delivery) => delivery.recipient === recipient)
      .map((delivery) => delivery.email)
      .filter((email) => subject.test(email.subject ?? ''));
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listEmails,
    waitForEmail: (recipient: string, subject?: RegExp) =>
      vi.waitUntil(() => listEmails(recipient, subject).at(-1), { timeout: 20_000 }),
    rejectRecipient: (recipient: string, code: number) => rejectionCodes.set(recipient, code),
    acceptRecipient: (recipient: string) => rejectionCodes.delete(recipient),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Piscina } from 'piscina';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';
import { AppConfig } from '../../common/config/app-config.js';
import { StartupError } from '../../common/errors/startup-error.js';
import { InboundMailService } from './inbound-mail.service.js';
import type { ParseResult } from './parse-reply.worker.js';
import { SmtpError } from './smtp-error.js';

const MAX_EMAIL_MEGABYTES = 25;

async function readSource(stream: SMTPServerDataStream): Promise<Buffer> {
  const chunks: Buffer[] = [];
  // SMTP allows no response before the end of the data, so the excess is read and discarded.
  for await (const chunk of stream) if (!stream.sizeExceeded) chunks.push(chunk as Buffer);
  if (stream.sizeExceeded) {
    throw new SmtpError(552, `Message exceeds the limit of ${MAX_EMAIL_MEGABYTES} MB`);
  }
  return Buffer.concat(chunks);
}

/** Receives guests' replies. It accepts reply addresses only, so it cannot relay. */
@Injectable()
export class InboundSmtpServer implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(InboundSmtpServer.name);
  private readonly smtpServer: SMTPServer;
  /** A large or malformed email takes seconds to parse, which must not block requests. */
  private readonly parserPool = new Piscina<Uint8Array, ParseResult>({
    filename: new URL('./parse-reply.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });

  constructor(
    private readonly config: AppConfig,
    private readonly inboundMail: InboundMailService,
  ) {
    this.smtpServer = new SMTPServer({
      name: config.inboundMailDomain,
      size: MAX_EMAIL_MEGABYTES * 1024 * 1024,
      maxClients: 50,
      closeTimeout: 5000,
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, callback): void =>
        this.sendResponse(inboundMail.resolveRecipient(address), callback),
      onData: (stream, { envelope }, callback): void =>
        this.sendResponse(this.receiveEmail(stream, envelope), callback),
    });
    this.smtpServer.on('error', (error) => this.logger.warn(error.message));
  }

  /** The bound port, which the system chooses when `inboundSmtpPort` is 0. */
  getPort(): number {
    return (this.smtpServer.server.address() as AddressInfo).port;
  }

  async onApplicationBootstrap(): Promise<void> {
    const port = this.config.inboundSmtpPort;
    await once(this.smtpServer.listen(port), 'listening').catch((error: Error) => {
      throw new StartupError(`Cannot listen on INBOUND_SMTP_PORT ${port}: ${error.message}`);
    });
  }

  async onModuleDestroy(): Promise<void> {
    await new Promise<void>((resolve) => this.smtpServer.close(resolve));
    await this.parserPool.destroy();
  }

  private async receiveEmail(
    stream: SMTPServerDataStream,
    { mailFrom, rcptTo }: SMTPServerEnvelope,
  ): Promise<void> {
    const source = await readSource(stream);
    // Bounces and vacation notices have an empty envelope sender.
    if (!mailFrom || mailFrom.address === '') return;

    const { reply, errorMessage } = await this.parserPool.run(source);
    if (errorMessage) throw new SmtpError(554, errorMessage);
    if (!reply) return;
    for (const { address } of rcptTo) await this.inboundMail.storeReply(address, reply);
  }

  private sendResponse(work: Promise<unknown>, callback: (error?: Error) => void): void {
    work.then(
      () => callback(),
      (error: Error) => {
        if (error instanceof SmtpError) return callback(error);
        this.logger.warn(error.stack);
        callback(new SmtpError(451, 'Temporary failure, try again later'));
      },
    );
  }
}

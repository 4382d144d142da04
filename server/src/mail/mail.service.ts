import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { AppConfig } from '../common/config/app-config.js';
import type { Email } from './email.js';

function collapseWhitespace(headerValue: string): string {
  return headerValue.replace(/\s+/g, ' ').trim();
}

/** The SMTP transport. Only job handlers call it; a request enqueues a job. */
@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly transporter: Transporter;

  constructor(private readonly config: AppConfig) {
    this.transporter = createTransport({
      url: config.smtpUrl,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    });
  }

  async sendEmail({ senderName, subject, replyTo, ...email }: Email): Promise<void> {
    const name = collapseWhitespace(senderName);
    await this.transporter.sendMail({
      ...email,
      subject: collapseWhitespace(subject),
      from: { name, address: this.config.mailFrom },
      replyTo: replyTo && { name, address: replyTo },
    });
  }

  onApplicationShutdown(): void {
    this.transporter.close();
  }
}

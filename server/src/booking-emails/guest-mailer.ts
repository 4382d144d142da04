import { Injectable } from '@nestjs/common';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { AppConfig } from '../common/config/app-config.js';
import type { EmailAttachment } from '../mail/email.js';
import type { EmailBody } from '../mail/layout/email-content.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { MailService } from '../mail/mail.service.js';
import { buildReplyAddress } from '../messages/reply-address.js';
import { addGuestSender } from './email-parts.js';

/** Emails a booking's guest under the business's name. A reply reaches the guest's thread. */
@Injectable()
export class GuestMailer {
  constructor(
    private readonly config: AppConfig,
    private readonly mailService: MailService,
  ) {}

  /** For job handlers. It does nothing for a guest without an address. */
  async sendEmail(
    booking: GuestBooking,
    body: EmailBody,
    attachments: EmailAttachment[] = [],
  ): Promise<void> {
    if (!booking.guestEmail) return;
    await this.mailService.sendEmail(
      renderEmail(booking.guestEmail, addGuestSender(booking, body), {
        replyTo: buildReplyAddress(booking.replyToken, this.config.inboundMailDomain),
        attachments,
      }),
    );
  }
}

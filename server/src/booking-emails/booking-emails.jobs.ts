import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { GuestBookingsService } from '../bookings/guest-view/guest-bookings.service.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { MailService } from '../mail/mail.service.js';
import {
  type BookingEmailPayload,
  CREW_EMAIL_JOB,
  type CrewEmailPayload,
  GUEST_EMAIL_JOB,
} from './booking-event.js';
import { BookingEmailsRepository } from './booking-emails.repository.js';
import { buildCrewEmail } from './build-crew-email.js';
import { buildGuestEmail } from './build-guest-email.js';
import { GuestMailer } from './guest-mailer.js';
import { isEventCurrent } from './is-event-current.js';
import { listAttachments } from './list-attachments.js';

/** Renders booking emails from the booking's current state, and sends them. */
@Injectable()
export class BookingEmailsJobs implements OnModuleInit {
  constructor(
    private readonly emailsRepository: BookingEmailsRepository,
    private readonly guestBookingsService: GuestBookingsService,
    private readonly guestMailer: GuestMailer,
    private readonly jobRunner: JobRunner,
    private readonly mailService: MailService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(GUEST_EMAIL_JOB, (payload) => this.sendGuestEmail(payload));
    this.jobRunner.registerHandler(CREW_EMAIL_JOB, (payload) => this.sendCrewEmail(payload));
  }

  private async sendGuestEmail(payload: BookingEmailPayload): Promise<void> {
    const booking = await this.findCurrentBooking(payload);
    if (!booking) return;
    const body = buildGuestEmail(booking, payload.event);
    await this.guestMailer.sendEmail(booking, body, listAttachments(booking, payload.event));
  }

  private async sendCrewEmail(payload: CrewEmailPayload): Promise<void> {
    const booking = await this.findCurrentBooking(payload);
    const address = await this.emailsRepository.findMemberEmail(payload.businessId, payload.userId);
    if (!booking || !address) return;
    await this.mailService.sendEmail(renderEmail(address, buildCrewEmail(booking, payload.event)));
  }

  private async findCurrentBooking(
    payload: BookingEmailPayload,
  ): Promise<GuestBooking | undefined> {
    const booking = await this.guestBookingsService.findBooking(
      payload.businessId,
      payload.bookingId,
    );
    return booking && isEventCurrent(booking, payload.event) ? booking : undefined;
  }
}

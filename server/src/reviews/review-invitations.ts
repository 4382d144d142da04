import { Injectable, type OnModuleInit } from '@nestjs/common';
import { GuestMailer } from '../booking-emails/guest-mailer.js';
import { type BookingChange, BookingWriter, hasEnteredStatus } from '../bookings/booking-writer.js';
import { GuestBookingsService } from '../bookings/guest-view/guest-bookings.service.js';
import type { JobDefinition } from '../common/jobs/job-definition.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import { buildReviewInvitation } from './build-review-invitation.js';

interface InvitationPayload {
  businessId: string;
  bookingId: string;
}

const SEND_INVITATION_JOB: JobDefinition<InvitationPayload> = { name: 'send_review_invitation' };

/** Emails the guest of each booking that becomes completed. */
@Injectable()
export class ReviewInvitations implements OnModuleInit {
  constructor(
    private readonly bookingWriter: BookingWriter,
    private readonly guestBookingsService: GuestBookingsService,
    private readonly guestMailer: GuestMailer,
    private readonly jobQueue: JobQueue,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => this.enqueueInvitation(change));
    this.jobRunner.registerHandler(SEND_INVITATION_JOB, (payload) => this.sendInvitation(payload));
  }

  private async enqueueInvitation(change: BookingChange): Promise<void> {
    if (!hasEnteredStatus(change, 'completed')) return;
    const { id: bookingId, businessId } = change.booking;
    await this.jobQueue.enqueueJob(SEND_INVITATION_JOB, { businessId, bookingId });
  }

  private async sendInvitation({ businessId, bookingId }: InvitationPayload): Promise<void> {
    const booking = await this.guestBookingsService.findBooking(businessId, bookingId);
    if (booking) await this.guestMailer.sendEmail(booking, buildReviewInvitation(booking));
  }
}

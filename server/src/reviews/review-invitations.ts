import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type BookingChange, BookingWriter } from '../bookings/booking-writer.js';
import { GuestBookingsService } from '../bookings/guest-view/guest-bookings.service.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { SEND_EMAIL_JOB } from '../mail/email.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { buildReviewInvitation } from './build-review-invitation.js';

/** Emails the guest of each booking that becomes completed. */
@Injectable()
export class ReviewInvitations implements OnModuleInit {
  constructor(
    private readonly bookingWriter: BookingWriter,
    private readonly guestBookingsService: GuestBookingsService,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => this.enqueueInvitation(change));
  }

  private async enqueueInvitation({
    booking: { id, businessId, status },
    previous,
  }: BookingChange): Promise<void> {
    if (status !== 'completed' || previous?.status === 'completed') return;
    const booking = await this.guestBookingsService.findBooking(businessId, id);
    if (!booking?.guestEmail) return;
    const email = renderEmail(booking.guestEmail, buildReviewInvitation(booking));
    await this.jobQueue.enqueueJob(SEND_EMAIL_JOB, email);
  }
}

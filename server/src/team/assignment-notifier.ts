import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type Assignees, hasEnded, listAssigneeIds } from '../bookings/booking-record.js';
import { type BookingChange, BookingWriter } from '../bookings/booking-writer.js';
import { GuestBookingsService } from '../bookings/guest-view/guest-bookings.service.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { SEND_EMAIL_JOB } from '../mail/email.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { AssignmentsRepository } from './assignments.repository.js';
import { buildAssignedEmail, buildUnassignedEmail } from './build-assignment-emails.js';

function findAssignedRole(
  booking: Assignees | undefined,
  userId: string,
): 'guide' | 'mate' | undefined {
  if (booking?.assignedUserId === userId) return 'guide';
  return booking?.mateUserId === userId ? 'mate' : undefined;
}

function listReassignedUserIds({ booking, previous }: BookingChange): string[] {
  return [booking, previous ?? booking]
    .flatMap(listAssigneeIds)
    .filter((userId) => findAssignedRole(booking, userId) !== findAssignedRole(previous, userId));
}

/** Emails the members whom someone else assigns to an upcoming booking, or removes from one. */
@Injectable()
export class AssignmentNotifier implements OnModuleInit {
  constructor(
    private readonly assignmentsRepository: AssignmentsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly guestBookingsService: GuestBookingsService,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => this.enqueueEmails(change));
  }

  private async enqueueEmails(change: BookingChange): Promise<void> {
    const { booking, actorUserId } = change;
    // A public booking has its own email to the guide.
    if (actorUserId === null) return;
    if (hasEnded(booking)) return;
    const userIds = listReassignedUserIds(change).filter((userId) => userId !== actorUserId);
    if (userIds.length === 0) return;

    const details = await this.guestBookingsService.findBooking(booking.businessId, booking.id);
    if (!details) return;
    const recipients = await this.assignmentsRepository.listRecipients(booking.businessId, userIds);
    for (const { userId, email } of recipients) {
      const role = findAssignedRole(booking, userId);
      const content = role ? buildAssignedEmail(details, role) : buildUnassignedEmail(details);
      await this.jobQueue.enqueueJob(SEND_EMAIL_JOB, renderEmail(email, content));
    }
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type BookingChange, BookingWriter } from '../bookings/booking-writer.js';
import { Database } from '../common/database/database.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import { CREW_EMAIL_JOB, GUEST_EMAIL_JOB } from './booking-event.js';
import { BookingEmailsRepository } from './booking-emails.repository.js';
import { listBookingEvents } from './list-booking-events.js';
import { listCrewRecipients } from './list-crew-recipients.js';

/** Enqueues booking emails, one job per recipient, so that a retry never repeats another's email. */
@Injectable()
export class BookingEmailsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly bookingWriter: BookingWriter,
    private readonly emailsRepository: BookingEmailsRepository,
    private readonly jobQueue: JobQueue,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => this.enqueueChangeEmails(change));
    this.jobRunner.registerSchedule('enqueue_booking_reminders', '*/15 * * * *', () =>
      this.enqueueReminders(new Date()),
    );
  }

  enqueueReminders(now: Date): Promise<void> {
    return this.database.runInTransaction(async () => {
      for (const { start, ...ids } of await this.emailsRepository.insertDueReminders(now)) {
        await this.jobQueue.enqueueJob(GUEST_EMAIL_JOB, {
          ...ids,
          event: { type: 'reminder_due', start },
        });
      }
    });
  }

  private async enqueueChangeEmails(change: BookingChange): Promise<void> {
    const { id: bookingId, businessId } = change.booking;
    for (const event of listBookingEvents(change)) {
      const payload = { businessId, bookingId, event };
      if (!change.lacksGuestEmail) await this.jobQueue.enqueueJob(GUEST_EMAIL_JOB, payload);
      for (const userId of listCrewRecipients(change, event)) {
        await this.jobQueue.enqueueJob(CREW_EMAIL_JOB, { ...payload, userId });
      }
    }
  }
}

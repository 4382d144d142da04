import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { JobQueue } from '../../common/jobs/job-queue.js';
import { ConflictsService } from '../../conflicts/conflicts.service.js';
import { SEND_EMAIL_JOB } from '../../mail/email.js';
import type { CalendarSourceDto } from '../dto/calendar-source.dto.js';
import { renderConflictEmail, renderFailureEmail } from './sync-emails.js';
import { SyncRepository } from './sync.repository.js';

/** Raises the alerts that Home shows, and emails the guide once about each. */
@Injectable()
export class SyncNotifier {
  constructor(
    private readonly database: Database,
    private readonly conflictsService: ConflictsService,
    private readonly jobQueue: JobQueue,
    private readonly syncRepository: SyncRepository,
  ) {}

  async reportNewConflicts(userId: string): Promise<void> {
    const alerts = await this.conflictsService.raiseAlerts(userId);
    if (alerts.length === 0) return;
    const bookingIds = alerts.map((alert) => alert.bookingId);
    const recipients = await this.syncRepository.listConflictRecipients(userId, bookingIds);
    await this.jobQueue.enqueueJobs(
      SEND_EMAIL_JOB,
      recipients.map(({ email, bookings }) => renderConflictEmail(email, bookings)),
    );
  }

  reportLastingFailure(source: CalendarSourceDto, lastError: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const email = await this.syncRepository.raiseFailureAlert(source);
      if (!email) return;
      const sourceName = source.kind === 'provider' ? 'Google Calendar' : source.name;
      await this.jobQueue.enqueueJob(
        SEND_EMAIL_JOB,
        renderFailureEmail(email, sourceName, lastError),
      );
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { Actor, Member } from '../common/access/member.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { SEND_EMAIL_JOB } from '../mail/email.js';
import { ConflictAlertsRepository } from './conflict-alerts.repository.js';
import { type ConflictQuery, ConflictsRepository } from './conflicts.repository.js';
import type { ConflictAlertDto, ConflictDto } from './dto/conflict.dto.js';
import { renderConflictEmail } from './render-conflict-email.js';

@Injectable()
export class ConflictsService {
  constructor(
    private readonly conflictsRepository: ConflictsRepository,
    private readonly alertsRepository: ConflictAlertsRepository,
    private readonly jobQueue: JobQueue,
  ) {}

  findConflicts(actor: Actor, query: ConflictQuery): Promise<ConflictDto[]> {
    return this.conflictsRepository.findConflicts(actor, query);
  }

  /**
   * Raises an alert for each overlap that has none yet, in every business of `userId`, and emails
   * those who work the bookings, except `actorUserId`. Call it in the transaction that writes the
   * user's blocks or busy times.
   */
  async raiseAlerts(userId: string, actorUserId: string | null): Promise<void> {
    const alerts = await this.alertsRepository.insertMissingAlerts(userId);
    if (alerts.length === 0) return;
    const bookingIds = alerts.map((alert) => alert.bookingId);
    const recipients = await this.alertsRepository.listRecipients(userId, bookingIds);
    const emails = recipients
      .filter((recipient) => recipient.userId !== actorUserId)
      .map(({ email, bookings }) => renderConflictEmail(email, bookings));
    await this.jobQueue.enqueueJobs(SEND_EMAIL_JOB, emails);
  }

  /** Home checks every stored alert, so those that no longer apply must not accumulate. */
  removeResolvedAlerts(): Promise<void> {
    return this.alertsRepository.deleteResolvedAlerts();
  }

  listAlerts(member: Member): Promise<ConflictAlertDto[]> {
    return this.alertsRepository.listAlerts(member);
  }

  async dismissAlert(member: Member, alertId: string): Promise<void> {
    const isFound = await this.alertsRepository.dismissAlert(member, alertId);
    if (!isFound) throw new NotFoundError('ConflictAlert', alertId);
  }
}

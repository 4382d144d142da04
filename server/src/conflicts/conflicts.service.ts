import { Injectable } from '@nestjs/common';
import type { Actor, Member } from '../common/access/member.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { ConflictAlertsRepository, type NewConflictAlert } from './conflict-alerts.repository.js';
import { type ConflictQuery, ConflictsRepository } from './conflicts.repository.js';
import type { ConflictAlertDto, ConflictDto } from './dto/conflict.dto.js';

@Injectable()
export class ConflictsService {
  constructor(
    private readonly conflictsRepository: ConflictsRepository,
    private readonly alertsRepository: ConflictAlertsRepository,
  ) {}

  findConflicts(actor: Actor, query: ConflictQuery): Promise<ConflictDto[]> {
    return this.conflictsRepository.findConflicts(actor, query);
  }

  /**
   * Raises an alert for each overlap that has none yet, in every business of `userId`, and returns
   * the new alerts. Call it after writing that user's blocks or busy times.
   */
  raiseAlerts(userId: string): Promise<NewConflictAlert[]> {
    return this.alertsRepository.insertMissingAlerts(userId);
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

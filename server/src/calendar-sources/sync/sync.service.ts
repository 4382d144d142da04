import { UTCDate } from '@date-fns/utc';
import { Injectable, Logger } from '@nestjs/common';
import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';
import { Database } from '../../common/database/database.js';
import { JobQueue } from '../../common/jobs/job-queue.js';
import { ConflictsService } from '../../conflicts/conflicts.service.js';
import { SEND_EMAIL_JOB } from '../../mail/email.js';
import type { BusyPeriod, ImportSettings } from '../busy-period.js';
import { getOwnUidSuffix } from '../export/render-schedule.js';
import { FeedReader } from '../feeds/feed-reader.js';
import { GoogleReader } from '../google/google-reader.js';
import { SyncError } from '../sync-error.js';
import { renderFailureEmail } from './render-failure-email.js';
import { type SyncAttempt, SyncRepository } from './sync.repository.js';

const PAST_DAY_COUNT = 30;
const FUTURE_MONTH_COUNT = 18;

function buildImportSettings(attempt: SyncAttempt): ImportSettings {
  const now = new UTCDate(attempt.startedAt);
  return {
    window: {
      startMs: subDays(now, PAST_DAY_COUNT).getTime(),
      endMs: addMonths(now, FUTURE_MONTH_COUNT).getTime(),
    },
    timeZone: attempt.timeZone,
    ignoreFreeAllDay: attempt.ignoreFreeAllDay,
    ownUidSuffix: getOwnUidSuffix(attempt.userId),
  };
}

@Injectable()
export class SyncService {
  private readonly logger = new Logger(SyncService.name);

  constructor(
    private readonly database: Database,
    private readonly conflictsService: ConflictsService,
    private readonly feedReader: FeedReader,
    private readonly googleReader: GoogleReader,
    private readonly jobQueue: JobQueue,
    private readonly syncRepository: SyncRepository,
  ) {}

  /** Replaces the source's busy times. A failure keeps them, and is recorded in `lastError`. */
  async syncSource(sourceId: string): Promise<void> {
    const attempt = await this.syncRepository.startAttempt(sourceId);
    if (!attempt) return;
    try {
      await this.saveBusyPeriods(attempt, await this.fetchBusyPeriods(attempt));
    } catch (error) {
      if (!(error instanceof SyncError)) this.logger.error(error);
      const { message } = error instanceof SyncError ? error : new SyncError('UNEXPECTED');
      await this.syncRepository.recordFailure(attempt, message);
      await this.reportLastingFailure(attempt, message);
    }
  }

  private fetchBusyPeriods(attempt: SyncAttempt): Promise<BusyPeriod[]> {
    const { id, userId, url, externalCalendarId } = attempt;
    const settings = buildImportSettings(attempt);
    if (url) return this.feedReader.listBusyPeriods(url, settings);
    if (!externalCalendarId) throw new Error(`Source ${id} has no url or externalCalendarId`);
    return this.googleReader.listBusyPeriods(userId, externalCalendarId, settings);
  }

  private saveBusyPeriods(attempt: SyncAttempt, periods: BusyPeriod[]): Promise<void> {
    return this.database.runInTransaction(async () => {
      const isCurrent = await this.syncRepository.recordSuccess(attempt, periods.length);
      if (!isCurrent) return;
      await this.syncRepository.replaceBusyTimes(attempt.id, periods);
      await this.conflictsService.raiseAlerts(attempt.userId, null);
    });
  }

  /** After an hour of failures, raises the alert on Home and emails the user once. */
  private reportLastingFailure(source: SyncAttempt, lastError: string): Promise<void> {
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

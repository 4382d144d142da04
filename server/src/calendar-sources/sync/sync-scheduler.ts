import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { JobQueue } from '../../common/jobs/job-queue.js';
import { SYNC_SOURCE_JOB } from './sync-job.js';
import { type SourceKey, SyncScheduleRepository } from './sync-schedule.repository.js';

/** Queues one job per enabled source, so that a slow feed delays no other. */
@Injectable()
export class SyncScheduler {
  constructor(
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly scheduleRepository: SyncScheduleRepository,
  ) {}

  async enqueueSource(sourceId: string): Promise<void> {
    await this.enqueueSyncs(() => this.scheduleRepository.claimSource(sourceId));
  }

  async enqueueUserSources(userId: string): Promise<void> {
    await this.enqueueSyncs(() => this.scheduleRepository.claimUserSources(userId));
  }

  /** Each source is due 15 minutes after its own last attempt, which spreads the polls. */
  async enqueueDueSources(): Promise<void> {
    await this.enqueueSyncs(() => this.scheduleRepository.claimDueSources());
  }

  /** Syncs, in the background, the members' sources that were not tried in the last two minutes. */
  refreshBusinessSources(businessId: string): void {
    this.database.runAfterCommit(async () => {
      await this.enqueueSyncs(() => this.scheduleRepository.claimStaleBusinessSources(businessId));
    });
  }

  /** One transaction, because a source that is claimed without a job would miss this sync. */
  private enqueueSyncs(claimSources: () => Promise<SourceKey[]>): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.jobQueue.enqueueJobs(SYNC_SOURCE_JOB, await claimSources());
    });
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../common/jobs/job-runner.js';
import { GoogleOAuth } from './google/google-oauth.js';
import { REVOKE_TOKEN_JOB } from './google/revoke-token-job.js';
import { SYNC_SOURCE_JOB } from './sync/sync-job.js';
import { SyncScheduler } from './sync/sync-scheduler.js';
import { SyncService } from './sync/sync.service.js';

@Injectable()
export class CalendarSourcesJobs implements OnModuleInit {
  constructor(
    private readonly jobRunner: JobRunner,
    private readonly googleOAuth: GoogleOAuth,
    private readonly syncScheduler: SyncScheduler,
    private readonly syncService: SyncService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('poll_calendar_sources', '* * * * *', () =>
      this.syncScheduler.enqueueDueSources(),
    );
    this.jobRunner.registerHandler(SYNC_SOURCE_JOB, ({ sourceId }) =>
      this.syncService.syncSource(sourceId),
    );
    this.jobRunner.registerHandler(REVOKE_TOKEN_JOB, ({ encryptedRefreshToken }) =>
      this.googleOAuth.revokeToken(encryptedRefreshToken),
    );
  }
}

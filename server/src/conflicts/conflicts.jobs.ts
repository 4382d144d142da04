import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../common/jobs/job-runner.js';
import { ConflictsService } from './conflicts.service.js';

@Injectable()
export class ConflictsJobs implements OnModuleInit {
  constructor(
    private readonly conflictsService: ConflictsService,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('remove_resolved_alerts', '*/15 * * * *', () =>
      this.conflictsService.removeResolvedAlerts(),
    );
  }
}

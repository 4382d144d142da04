import { Module } from '@nestjs/common';
import { ConflictAlertsRepository } from './conflict-alerts.repository.js';
import { ConflictsController } from './conflicts.controller.js';
import { ConflictsJobs } from './conflicts.jobs.js';
import { ConflictsRepository } from './conflicts.repository.js';
import { ConflictsService } from './conflicts.service.js';

@Module({
  controllers: [ConflictsController],
  providers: [ConflictsService, ConflictsJobs, ConflictsRepository, ConflictAlertsRepository],
  exports: [ConflictsService],
})
export class ConflictsModule {}

import { Module } from '@nestjs/common';
import { ConflictAlertsRepository } from './conflict-alerts.repository.js';
import { ConflictsController } from './conflicts.controller.js';
import { ConflictsRepository } from './conflicts.repository.js';
import { ConflictsService } from './conflicts.service.js';

@Module({
  controllers: [ConflictsController],
  providers: [ConflictsService, ConflictsRepository, ConflictAlertsRepository],
  exports: [ConflictsService],
})
export class ConflictsModule {}

import { Module } from '@nestjs/common';
import { SyncScheduleRepository } from './sync/sync-schedule.repository.js';
import { SyncScheduler } from './sync/sync-scheduler.js';

@Module({ providers: [SyncScheduler, SyncScheduleRepository], exports: [SyncScheduler] })
export class CalendarSourcesModule {}

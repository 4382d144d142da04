import { Module } from '@nestjs/common';
import { ConflictsModule } from '../conflicts/conflicts.module.js';
import { CalendarSourcesController } from './calendar-sources.controller.js';
import { CalendarSourcesJobs } from './calendar-sources.jobs.js';
import { CalendarSourcesRepository } from './calendar-sources.repository.js';
import { CalendarSourcesService } from './calendar-sources.service.js';
import { CalendarExportController } from './export/calendar-export.controller.js';
import { CalendarExportRepository } from './export/calendar-export.repository.js';
import { CalendarExportService } from './export/calendar-export.service.js';
import { FeedReader } from './feeds/feed-reader.js';
import { GoogleAccountsRepository } from './google/google-accounts.repository.js';
import { GoogleAuthorizationService } from './google/google-authorization.service.js';
import { GoogleCalendarApi } from './google/google-calendar-api.js';
import { GoogleCalendarController } from './google/google-calendar.controller.js';
import { GoogleConnectionService } from './google/google-connection.service.js';
import { GoogleOAuth } from './google/google-oauth.js';
import { GoogleReader } from './google/google-reader.js';
import { SyncScheduleRepository } from './sync/sync-schedule.repository.js';
import { SyncScheduler } from './sync/sync-scheduler.js';
import { SyncRepository } from './sync/sync.repository.js';
import { SyncService } from './sync/sync.service.js';

@Module({
  imports: [ConflictsModule],
  controllers: [CalendarExportController, CalendarSourcesController, GoogleCalendarController],
  providers: [
    CalendarExportRepository,
    CalendarExportService,
    CalendarSourcesJobs,
    CalendarSourcesRepository,
    CalendarSourcesService,
    FeedReader,
    GoogleAccountsRepository,
    GoogleAuthorizationService,
    GoogleCalendarApi,
    GoogleConnectionService,
    GoogleOAuth,
    GoogleReader,
    SyncRepository,
    SyncScheduler,
    SyncScheduleRepository,
    SyncService,
  ],
  exports: [CalendarSourcesService, SyncScheduler],
})
export class CalendarSourcesModule {}

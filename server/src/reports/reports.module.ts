import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.js';
import { FeedService } from './feed.service.js';
import { PublicReportsRepository } from './public-reports.repository.js';
import { PublicReportsService } from './public-reports.service.js';
import { ReportCountsRepository } from './report-counts.repository.js';
import { ReportViewCounter } from './report-view-counter.js';
import { ReportsController } from './reports.controller.js';
import { ReportsRepository } from './reports.repository.js';
import { ReportsService } from './reports.service.js';

@Module({
  controllers: [ReportsController, FeedController],
  providers: [
    ReportsService,
    ReportsRepository,
    PublicReportsService,
    PublicReportsRepository,
    ReportCountsRepository,
    FeedService,
    ReportViewCounter,
  ],
  exports: [PublicReportsService, ReportViewCounter],
})
export class ReportsModule {}

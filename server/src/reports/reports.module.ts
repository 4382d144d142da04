import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.js';
import { PublicReportsRepository } from './public-reports.repository.js';
import { PublicReportsService } from './public-reports.service.js';
import { ReportCountsRepository } from './report-counts.repository.js';
import { ReportPhotos } from './report-photos.js';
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
    ReportPhotos,
    ReportViewCounter,
  ],
  exports: [PublicReportsService, ReportViewCounter],
})
export class ReportsModule {}

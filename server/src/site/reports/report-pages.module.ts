import { Module } from '@nestjs/common';
import { ReportsModule } from '../../reports/reports.module.js';
import { GuidesModule } from '../guides/guides.module.js';
import { ReportPagesController } from './report-pages.controller.js';

@Module({
  imports: [GuidesModule, ReportsModule],
  controllers: [ReportPagesController],
})
export class ReportPagesModule {}

import { Get, Param, Req } from '@nestjs/common';
import type { Request } from 'express';
import { NotFoundError } from '../../common/errors/api-error.js';
import { PublicReportsService } from '../../reports/public-reports.service.js';
import { ReportViewCounter } from '../../reports/report-view-counter.js';
import { PAGE_SIZE } from '../components/pager.js';
import { GuidesService } from '../guides/guides.service.js';
import { PageController, QueryFields, type TextFields } from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { isReaderRequest } from './is-reader-request.js';
import { ReportPage } from './report-page.js';
import { ReportsPage } from './reports-page.js';

@PageController('guides/:slug/reports')
export class ReportPagesController {
  constructor(
    private readonly guidesService: GuidesService,
    private readonly publicReportsService: PublicReportsService,
    private readonly reportViewCounter: ReportViewCounter,
  ) {}

  @Get()
  async getReportsPage(
    @Param('slug') slug: string,
    @QueryFields() { cursor }: TextFields,
  ): Promise<string> {
    const guide = await this.guidesService.getGuideBySlug(slug);
    const page = await this.publicReportsService.listWebsiteReports(guide.id, {
      cursor,
      limit: PAGE_SIZE,
    });
    return renderPage(<ReportsPage guide={guide} page={page} cursor={cursor} />);
  }

  @Get(':id')
  async getReportPage(
    @Param('slug') slug: string,
    @Param('id') id: string,
    @Req() request: Request,
  ): Promise<string> {
    const [guide, report] = await Promise.all([
      this.guidesService.getGuideBySlug(slug),
      this.publicReportsService.getPublishedReport(id),
    ]);
    if (report.businessId !== guide.id) throw new NotFoundError('Report', id);
    if (isReaderRequest(request)) await this.reportViewCounter.recordView(report.id);
    return renderPage(<ReportPage guide={guide} report={report} />);
  }
}

import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import type { Page } from '../common/database/pagination.js';
import type { PageQueryDto, SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { NotFoundError } from '../common/errors/api-error.js';
import {
  type PublicReport,
  PublicReportsRepository,
  type PublicReportSummary,
} from './public-reports.repository.js';

@Injectable()
export class PublicReportsService {
  constructor(private readonly publicReportsRepository: PublicReportsRepository) {}

  listFeedReports(query: SearchPageQueryDto): Promise<Page<PublicReportSummary>> {
    return this.publicReportsRepository.listFeedReports(query);
  }

  listWebsiteReports(businessId: string, query: PageQueryDto): Promise<Page<PublicReportSummary>> {
    return this.publicReportsRepository.listWebsiteReports(businessId, query);
  }

  /** A report's link works for any target. A draft or a malformed `reportId` is a 404. */
  async getPublishedReport(reportId: string): Promise<PublicReport> {
    const report = isUUID(reportId, 'loose')
      ? await this.publicReportsRepository.findPublishedReport(reportId)
      : undefined;
    if (!report) throw new NotFoundError('Report', reportId);
    return report;
  }
}

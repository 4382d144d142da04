import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { PublicUrls } from '../common/config/public-urls.js';
import type { Page } from '../common/database/pagination.js';
import type { PageQueryDto, SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { convertBodyToBlocks } from './body/convert-body-to-blocks.js';
import type {
  PublicReportDto,
  PublicReportPageDto,
  PublicReportSummaryDto,
} from './dto/public-report.dto.js';
import {
  type PublicReportContent,
  type PublicReportRow,
  PublicReportsRepository,
} from './public-reports.repository.js';
import { ReportPhotos } from './report-photos.js';

export type PublishedReport = PublicReportSummaryDto & PublicReportContent;

@Injectable()
export class PublicReportsService {
  constructor(
    private readonly publicUrls: PublicUrls,
    private readonly publicReportsRepository: PublicReportsRepository,
    private readonly reportPhotos: ReportPhotos,
  ) {}

  async listFeedReports(query: SearchPageQueryDto): Promise<PublicReportPageDto> {
    return this.toPageDto(await this.publicReportsRepository.listFeedReports(query));
  }

  async listWebsiteReports(businessId: string, query: PageQueryDto): Promise<PublicReportPageDto> {
    return this.toPageDto(await this.publicReportsRepository.listWebsiteReports(businessId, query));
  }

  /** A report's link works for any target. A draft or a malformed `reportId` is a 404. */
  async getPublishedReport(reportId: string): Promise<PublishedReport> {
    const row = isUUID(reportId, 'loose')
      ? await this.publicReportsRepository.findPublishedReport(reportId)
      : undefined;
    if (!row) throw new NotFoundError('Report', reportId);
    const { conditions, bodyHtml, ...summaryRow } = row;
    return { ...this.toSummaryDto(summaryRow), conditions, bodyHtml };
  }

  async getFeedReport(reportId: string): Promise<PublicReportDto> {
    const { bodyHtml, ...report } = await this.getPublishedReport(reportId);
    return { ...report, bodyBlocks: convertBodyToBlocks(bodyHtml) };
  }

  private toPageDto({ items, nextCursor }: Page<PublicReportRow>): PublicReportPageDto {
    return { items: items.map((row) => this.toSummaryDto(row)), nextCursor };
  }

  private toSummaryDto({ path, photos, ...fields }: PublicReportRow): PublicReportSummaryDto {
    return {
      ...fields,
      url: this.publicUrls.buildUrl(path),
      photos: this.reportPhotos.toPhotoDtos(photos),
    };
  }
}

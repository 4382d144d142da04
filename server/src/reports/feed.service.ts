import { Injectable } from '@nestjs/common';
import { PublicUrls } from '../common/config/public-urls.js';
import type { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { toPhotoImageDto } from '../photos/stored-image.js';
import { convertBodyToBlocks } from './body/convert-body-to-blocks.js';
import type {
  PublicReportDto,
  PublicReportPageDto,
  PublicReportSummaryDto,
} from './dto/public-report.dto.js';
import type { PublicReportSummary } from './public-reports.repository.js';
import { PublicReportsService } from './public-reports.service.js';

/** The platform feed, as the app reads it. */
@Injectable()
export class FeedService {
  constructor(
    private readonly publicUrls: PublicUrls,
    private readonly publicReportsService: PublicReportsService,
  ) {}

  async listFeedReports(query: SearchPageQueryDto): Promise<PublicReportPageDto> {
    const { items, nextCursor } = await this.publicReportsService.listFeedReports(query);
    return { items: items.map((report) => this.toSummaryDto(report)), nextCursor };
  }

  async getFeedReport(reportId: string): Promise<PublicReportDto> {
    const { conditions, bodyHtml, ...summary } =
      await this.publicReportsService.getPublishedReport(reportId);
    return { ...this.toSummaryDto(summary), conditions, bodyBlocks: convertBodyToBlocks(bodyHtml) };
  }

  private toSummaryDto({
    slug,
    path,
    photos,
    ...fields
  }: PublicReportSummary): PublicReportSummaryDto {
    return {
      ...fields,
      websiteUrl: this.publicUrls.buildWebsiteUrl(slug),
      url: this.publicUrls.buildUrl(path),
      photos: photos.map((image) => toPhotoImageDto(image, this.publicUrls)),
    };
  }
}

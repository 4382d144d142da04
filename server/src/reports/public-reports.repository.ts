import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import type { PageQueryDto, SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import type { StoredImage } from '../photos/stored-image.js';
import type { PublicReportSummaryDto } from './dto/public-report.dto.js';
import {
  COVER_IMAGES,
  EXCERPT_COLUMN,
  matchListedReports,
  REPORT_IMAGES,
  REPORT_PATH,
} from './report-sql.js';
import { selectFeedSearchIds } from './select-feed-search-ids.js';

export interface PublicReportSummary extends Omit<
  PublicReportSummaryDto,
  'url' | 'websiteUrl' | 'photos'
> {
  slug: string;
  path: string;
  photos: StoredImage[];
}

export interface PublicReport extends PublicReportSummary {
  conditions: string | null;
  bodyHtml: string;
}

/** Everything public is read through this repository, which never selects `lat` or `lng`. */
const PUBLIC_COLUMNS = sql`
  report.id, business.id AS "businessId", business.slug, business.name AS "businessName",
  business.home_waters AS "homeWaters", report.title, report.date, report.species,
  ${EXCERPT_COLUMN}, ${REPORT_PATH} AS path, report.published_at AS "publishedAt"`;

@Injectable()
export class PublicReportsRepository {
  constructor(private readonly database: Database) {}

  listFeedReports(query: SearchPageQueryDto): Promise<Page<PublicReportSummary>> {
    const searchClause = query.search
      ? sql`AND report.id = ANY (${selectFeedSearchIds(query.search, query)})`
      : empty;
    return this.listReports(sql`${matchListedReports('feed')} ${searchClause}`, query);
  }

  listWebsiteReports(businessId: string, query: PageQueryDto): Promise<Page<PublicReportSummary>> {
    return this.listReports(
      sql`report.business_id = ${businessId} AND ${matchListedReports('website')}`,
      query,
    );
  }

  findPublishedReport(reportId: string): Promise<PublicReport | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${PUBLIC_COLUMNS}, report.conditions, report.body_html AS "bodyHtml",
        ${REPORT_IMAGES} AS photos
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE report.id = ${reportId} AND report.status = 'published'`);
  }

  private async listReports(
    condition: Sql,
    query: PageQueryDto,
  ): Promise<Page<PublicReportSummary>> {
    const rows = await this.database.queryRows<PublicReportSummary>(sql`
      SELECT ${PUBLIC_COLUMNS}, ${COVER_IMAGES} AS photos
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE ${condition}
      ${buildPageClauses(query, {
        sortColumn: sql`report.published_at`,
        idColumn: sql`report.id`,
        direction: 'DESC',
      })}`);
    return buildPage(rows, query, (row) => row.publishedAt);
  }
}

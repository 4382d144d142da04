import { Injectable } from '@nestjs/common';
import sql, { empty, raw } from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import { matchVisiblePhotos } from '../photos/photo-queries.repository.js';
import type { StoredImage } from '../photos/stored-image.js';
import type { ReportBody } from './body/sanitize-body.js';
import type { ListReportsQueryDto } from './dto/list-reports-query.dto.js';
import type { ReportDto, ReportSummaryDto, ReportTarget } from './dto/report.dto.js';
import type { SaveReportDto } from './dto/save-report.dto.js';
import {
  buildSearchClause,
  COVER_IMAGES,
  EXCERPT_COLUMN,
  matchManageableReports,
  REPORT_IMAGES,
  REPORT_PATH,
} from './report-sql.js';

export interface ReportSummaryRow extends Omit<ReportSummaryDto, 'url' | 'photos'> {
  path: string;
  photos: StoredImage[];
}

type ReportRow = ReportSummaryRow & Omit<ReportDto, 'url' | 'photos' | 'bodyBlocks'>;

export type ReportFields = SaveReportDto & ReportBody & { targets: ReportTarget[] };

type LockedReport = Pick<ReportDto, 'title' | 'status' | 'targets' | 'photoIds'> &
  Pick<ReportBody, 'bodyText'>;

const SUMMARY_COLUMNS = sql`
  report.id, report.business_id AS "businessId", report.author_id AS "authorId", report.title,
  report.date, ${EXCERPT_COLUMN}, report.photo_ids AS "photoIds", report.status, report.targets,
  report.views, report.shares, ${REPORT_PATH} AS path, report.published_at AS "publishedAt",
  report.updated_at AS "updatedAt"`;

// A parameter in place of the literal would keep the planner from the partial index.
const STATUS_CLAUSES = {
  draft: sql`AND report.status = 'draft'`,
  published: sql`AND report.status = 'published'`,
};

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  async listReports(member: Member, query: ListReportsQueryDto): Promise<Page<ReportSummaryRow>> {
    const isPublishedList = query.status === 'published';
    const rows = await this.database.queryRows<ReportSummaryRow>(sql`
      SELECT ${SUMMARY_COLUMNS}, ${COVER_IMAGES} AS photos
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE ${matchManageableReports(member)}
        ${query.status ? STATUS_CLAUSES[query.status] : empty}
        ${buildSearchClause(sql`report.search_text`, query.search)}
      ${buildPageClauses(query, {
        sortColumn: raw(isPublishedList ? 'report.published_at' : 'report.updated_at'),
        idColumn: sql`report.id`,
        direction: 'DESC',
      })}`);
    return buildPage(rows, query, (row) => (isPublishedList && row.publishedAt) || row.updatedAt);
  }

  findReport(member: Member, reportId: string): Promise<ReportRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${SUMMARY_COLUMNS}, report.lat, report.lng, report.conditions, report.species,
        report.body_html AS "bodyHtml", ${REPORT_IMAGES} AS photos
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE report.id = ${reportId} AND ${matchManageableReports(member)}`);
  }

  lockReport(member: Member, reportId: string): Promise<LockedReport | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT title, status, targets, photo_ids AS "photoIds", body_text AS "bodyText"
      FROM reports report
      WHERE id = ${reportId} AND ${matchManageableReports(member)}
      FOR NO KEY UPDATE`);
  }

  /** Finds an uploaded photo that `member` may not see. Unknown ids are uploads still to come. */
  findForeignPhoto(member: Member, photoIds: string[]): Promise<{ id: string } | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT id FROM photos photo
      WHERE id = ANY (${photoIds}) AND (${matchVisiblePhotos(member)}) IS NOT TRUE
      LIMIT 1`);
  }

  async insertDraftIfAbsent(member: Member, reportId: string, date: string): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO reports (id, business_id, author_id, title, date)
      VALUES (${reportId}, ${member.businessId}, ${member.userId}, '', ${date})
      ON CONFLICT (id) DO NOTHING`);
  }

  async updateReport(businessId: string, reportId: string, fields: ReportFields): Promise<void> {
    const searchText = [fields.title, ...fields.species, fields.conditions, fields.bodyText];
    await this.database.executeStatement(sql`
      UPDATE reports SET
        title = ${fields.title}, date = ${fields.date}, lat = ${fields.lat}, lng = ${fields.lng},
        conditions = ${fields.conditions}, species = ${fields.species},
        body_html = ${fields.bodyHtml}, body_text = ${fields.bodyText},
        photo_ids = ${fields.photoIds}, targets = ${fields.targets},
        search_text = normalize_search_text(${searchText.join(' ')}), updated_at = now()
      WHERE business_id = ${businessId} AND id = ${reportId}`);
  }

  async markPublished(
    businessId: string,
    reportId: string,
    targets: ReportTarget[],
  ): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE reports SET
        status = 'published', targets = ${targets},
        published_at = coalesce(published_at, now()), updated_at = now()
      WHERE business_id = ${businessId} AND id = ${reportId}`);
  }

  async markDraft(member: Member, reportId: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE reports report SET status = 'draft', updated_at = now()
      WHERE id = ${reportId} AND ${matchManageableReports(member)}`);
  }

  /** Returns the count of deleted rows. */
  deleteReport(member: Member, reportId: string): Promise<number> {
    return this.database.executeStatement(sql`
      DELETE FROM reports report WHERE id = ${reportId} AND ${matchManageableReports(member)}`);
  }

  /** The species of the member's recent reports and of the trips, most used first. */
  async listSpecies(member: Member): Promise<string[]> {
    const rows = await this.database.queryRows<{ spelling: string }>(sql`
      SELECT mode() WITHIN GROUP (ORDER BY name COLLATE "C") AS spelling
      FROM (
        (
          SELECT species FROM reports report WHERE ${matchManageableReports(member)}
          ORDER BY updated_at DESC LIMIT 200
        )
        UNION ALL
        SELECT species FROM trips WHERE business_id = ${member.businessId}
      ) source, unnest(source.species) name
      GROUP BY lower(name)
      ORDER BY count(*) DESC, lower(name)
      LIMIT 100`);
    return rows.map((row) => row.spelling);
  }
}

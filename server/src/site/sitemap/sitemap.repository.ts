import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { matchListedReports, REPORT_PATH } from '../../reports/report-sql.js';
import { matchSlug, SECTION_COLUMNS } from '../guides/guides.repository.js';

/** The sitemap protocol's limit, for a sitemap and for an index. */
const MAX_ENTRY_COUNT = 50_000;

@Injectable()
export class SitemapRepository {
  constructor(private readonly database: Database) {}

  async listSlugs(): Promise<string[]> {
    const rows = await this.database.queryRows<{ slug: string }>(sql`
      SELECT slug FROM businesses ORDER BY slug LIMIT ${MAX_ENTRY_COUNT}`);
    return rows.map((row) => row.slug);
  }

  /** Lists a guide's pages that have content. The list is empty for an unknown `slug`. */
  async listGuidePaths(slug: string): Promise<string[]> {
    const rows = await this.database.queryRows<{ path: string }>(sql`
      SELECT '/guides/' || business.slug || subpath AS path, NULL::timestamptz AS published_at
      FROM businesses business
      CROSS JOIN LATERAL (SELECT ${SECTION_COLUMNS}) sections
      CROSS JOIN LATERAL (
        SELECT '' AS subpath
        UNION ALL SELECT '/reports' WHERE sections."hasReports"
        UNION ALL SELECT '/gallery' WHERE sections."hasGallery"
        UNION ALL SELECT '/reviews' WHERE sections."hasReviews"
        UNION ALL SELECT '/trips/' || id FROM trips WHERE business_id = business.id AND active
      ) page
      WHERE ${matchSlug(slug)}
      UNION ALL
      SELECT ${REPORT_PATH}, report.published_at
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE ${matchSlug(slug)} AND (${matchListedReports('feed')} OR ${matchListedReports('website')})
      ORDER BY published_at DESC NULLS FIRST, path
      LIMIT ${MAX_ENTRY_COUNT}`);
    return rows.map((row) => row.path);
  }
}

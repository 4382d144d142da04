import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { matchListedReports, REPORT_PATH } from '../../reports/report-sql.js';
import { SECTION_COLUMNS } from '../guides/guides.repository.js';

/** The limit of the sitemap protocol. */
const MAX_URL_COUNT = 50_000;

@Injectable()
export class SitemapRepository {
  constructor(private readonly database: Database) {}

  /** Lists the public pages that have content. Past the limit, the oldest reports are omitted. */
  async listPaths(): Promise<string[]> {
    const rows = await this.database.queryRows<{ path: string }>(sql`
      SELECT '/' AS path, NULL::timestamptz AS published_at
      UNION ALL
      SELECT '/guides/' || business.slug || subpath, NULL
      FROM businesses business
      CROSS JOIN LATERAL (SELECT ${SECTION_COLUMNS}) sections
      CROSS JOIN LATERAL (
        SELECT '' AS subpath
        UNION ALL SELECT '/reports' WHERE sections."hasReports"
        UNION ALL SELECT '/gallery' WHERE sections."hasGallery"
        UNION ALL SELECT '/reviews' WHERE sections."hasReviews"
        UNION ALL SELECT '/trips/' || id FROM trips WHERE business_id = business.id AND active
      ) page
      UNION ALL
      SELECT ${REPORT_PATH}, report.published_at
      FROM reports report JOIN businesses business ON business.id = report.business_id
      WHERE ${matchListedReports('feed')} OR ${matchListedReports('website')}
      ORDER BY published_at DESC NULLS FIRST, path
      LIMIT ${MAX_URL_COUNT}`);
    return rows.map((row) => row.path);
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';

@Injectable()
export class ReportCountsRepository {
  constructor(private readonly database: Database) {}

  /** Adds to the report's totals, and to those of the current day in its business's time zone. */
  async addCounts(
    reportId: string,
    { views, shares }: { views: number; shares: number },
  ): Promise<void> {
    await this.database.executeStatement(sql`
      WITH report AS (
        UPDATE reports SET views = views + ${views}, shares = shares + ${shares}
        WHERE id = ${reportId}
        RETURNING id, business_id
      )
      INSERT INTO report_daily_counts AS counts (report_id, business_id, date, views, shares)
      SELECT report.id, business.id, (now() AT TIME ZONE business.time_zone)::date,
        ${views}, ${shares}
      FROM report JOIN businesses business ON business.id = report.business_id
      ON CONFLICT (report_id, date) DO UPDATE SET
        views = counts.views + excluded.views, shares = counts.shares + excluded.shares`);
  }
}

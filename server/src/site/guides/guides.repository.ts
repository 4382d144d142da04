import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { matchListedReports } from '../../reports/report-sql.js';
import type { Guide } from './guide.js';

export type GuideRow = Omit<Guide, 'path' | 'url'>;

/** The fields of GuideSections, for the table alias `business`. */
export const SECTION_COLUMNS = sql`
  EXISTS (
    SELECT FROM reports report
    WHERE report.business_id = business.id AND ${matchListedReports('website')}
  ) AS "hasReports",
  EXISTS (SELECT FROM photos WHERE business_id = business.id AND in_gallery) AS "hasGallery",
  EXISTS (SELECT FROM reviews WHERE business_id = business.id) AS "hasReviews"`;

/** The fields of GuideRow, for the table alias `business`. */
export const GUIDE_COLUMNS = sql`
  business.id, business.name, business.slug, business.time_zone AS "timeZone",
  (now() AT TIME ZONE business.time_zone)::date AS today,
  (now() AT TIME ZONE business.time_zone)::date + business.max_advance_days AS "lastBookableDate",
  business.currency, business.currency_exponent AS "currencyExponent",
  business.home_waters AS "homeWaters", business.instant_book AS "instantBook",
  business.contact_phone AS "contactPhone", business.contact_email AS "contactEmail",
  business.cancellation_policy AS "cancellationPolicy", ${SECTION_COLUMNS}`;

/** A condition on the table alias `business` that ignores the case of `slug`. */
export function matchSlug(slug: string): Sql {
  return sql`business.slug = ${slug.trim().toLowerCase()}`;
}

@Injectable()
export class GuidesRepository {
  constructor(private readonly database: Database) {}

  findGuideBySlug(slug: string): Promise<GuideRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${GUIDE_COLUMNS} FROM businesses business WHERE ${matchSlug(slug)}`);
  }

  getGuideById(businessId: string): Promise<GuideRow> {
    return this.database.queryRow(sql`
      SELECT ${GUIDE_COLUMNS} FROM businesses business WHERE business.id = ${businessId}`);
  }
}

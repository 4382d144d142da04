import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { selectImages } from '../photos/stored-image.js';

// Every fragment here refers to the table alias `report`.

/** At most 180 characters of the body, cut between words. */
export const EXCERPT_COLUMN = sql`
  CASE WHEN substr(report.body_text, 181, 1) = '' THEN report.body_text
    ELSE rtrim(
      left(report.body_text, 180 - strpos(reverse(left(report.body_text, 180)), ' ')), ',.;:'
    ) || '…'
  END AS excerpt`;

/** The path of the public page. It also needs the table alias `business`. */
export const REPORT_PATH = sql`('/guides/' || business.slug || '/reports/' || report.id)`;

export const REPORT_IMAGES = selectImages(sql`report.business_id`, sql`report.photo_ids`);

export const COVER_IMAGES = selectImages(sql`report.business_id`, sql`report.photo_ids[1:1]`);

/** The reports that `member` may see and change. */
export function matchManageableReports(member: Member): Sql {
  const isInBusiness = sql`report.business_id = ${member.businessId}`;
  return hasPermission(member, 'manageAllContent')
    ? isInBusiness
    : sql`${isInBusiness} AND report.author_id = ${member.userId}`;
}

export function matchListedReports(target: 'feed' | 'website'): Sql {
  // A parameter in place of the literal would keep the planner from the feed's partial index.
  return sql`(report.status = 'published' AND ${raw(`'${target}'`)} = ANY (report.targets))`;
}

/** Continues a WHERE clause: the normalized `text` has every word of `search`, in any order. */
export function buildSearchClause(text: Sql, search: string | undefined): Sql {
  if (!search) return empty;
  const patterns = search.split(/[\s,]+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`AND ${text} LIKE ALL (
    ARRAY(SELECT normalize_search_text(pattern) FROM unnest(${patterns}::text[]) pattern)
  )`;
}

import sql, { type Sql } from 'sql-template-tag';
import { buildPageClauses, type PageOrder } from '../common/database/pagination.js';
import { DEFAULT_PAGE_SIZE, type PageQueryDto } from '../common/dto/page-query.dto.js';

const SCANNED_ENTRY_COUNT = 1000;

const FEED_ORDER: PageOrder = {
  sortColumn: sql`published_at`,
  idColumn: sql`report_id`,
  direction: 'DESC',
};

/**
 * A subquery that yields the report ids of one page of a feed search, as a `uuid[]`. A common word
 * fills the page from the next entries in order. Only if it does not is the word index used, which
 * has to read and sort every match.
 */
export function selectFeedSearchIds(search: string, page: PageQueryDto): Sql {
  const { cursor, limit = DEFAULT_PAGE_SIZE } = page;
  const isMatch = sql`search_words @@ search_query`;
  const selectPageIds = (entries: Sql): Sql => sql`ARRAY(
    SELECT report_id FROM (${entries}) entry WHERE ${isMatch} ${buildPageClauses(page, FEED_ORDER)}
  )`;
  const nextEntries = sql`SELECT * FROM feed_entries WHERE true
    ${buildPageClauses({ cursor, limit: SCANNED_ENTRY_COUNT }, FEED_ORDER)}`;
  const indexedEntries = sql`SELECT * FROM feed_entries WHERE ${isMatch} OFFSET 0`;

  return sql`(
    SELECT CASE WHEN cardinality(scanned.ids) > ${limit} THEN scanned.ids
      ELSE ${selectPageIds(indexedEntries)} END
    FROM to_search_query(${search}) AS search_query
    CROSS JOIN LATERAL (SELECT ${selectPageIds(nextEntries)} AS ids OFFSET 0) scanned
  )::uuid[]`;
}

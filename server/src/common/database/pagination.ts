import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { DEFAULT_PAGE_SIZE, type PageQueryDto } from '../dto/page-query.dto.js';

const UUID_LENGTH = 36;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageOrder {
  sortColumn: Sql;
  idColumn: Sql;
  direction: 'ASC' | 'DESC';
}

export function buildOrderClause({ sortColumn, idColumn, direction }: PageOrder): Sql {
  return sql`ORDER BY ${sortColumn} ${raw(direction)}, ${idColumn} ${raw(direction)}`;
}

/**
 * Returns the end of a keyset query: the cursor condition, ORDER BY and LIMIT. It follows a WHERE
 * clause, and selects one extra row, which tells `buildPage` that another page exists.
 */
export function buildPageClauses(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQueryDto,
  order: PageOrder,
): Sql {
  const { sortColumn, idColumn, direction } = order;
  const decodedCursor = Buffer.from(cursor ?? '', 'base64url').toString();
  const cursorCondition = cursor
    ? sql`AND (${sortColumn}, ${idColumn}) ${raw(direction === 'ASC' ? '>' : '<')}
        (${decodedCursor.slice(UUID_LENGTH)}, ${decodedCursor.slice(0, UUID_LENGTH)})`
    : empty;
  return sql`${cursorCondition} ${buildOrderClause(order)} LIMIT ${limit + 1}`;
}

export function buildPage<Item extends { id: string }>(
  rows: Item[],
  { limit = DEFAULT_PAGE_SIZE }: PageQueryDto,
  getSortValue: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    lastItem && rows.length > limit
      ? Buffer.from(lastItem.id + getSortValue(lastItem)).toString('base64url')
      : null;
  return { items, nextCursor };
}

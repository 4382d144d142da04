import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import type { Page } from '../../common/database/pagination.js';
import { selectImage, type StoredImage } from '../../photos/stored-image.js';
import type { RatingDto } from '../../reviews/dto/review-summary.dto.js';
import { RATING_COLUMNS } from '../../reviews/rating-columns.js';
import type { CoverScene } from '../../trips/dto/trip.dto.js';
import type { Guide } from '../guides/guide.js';

const PAGE_SIZE = 12;

export interface GuideListing
  extends
    RatingDto,
    Pick<Guide, 'name' | 'slug' | 'homeWaters' | 'instantBook' | 'currency' | 'currencyExponent'> {
  lowestPrice: number;
  image: StoredImage | null;
  scene: CoverScene;
}

const ACTIVE_TRIPS = sql`FROM trips trip WHERE trip.business_id = business.id AND trip.active`;

/** Selects the businesses that have each word of `search` in their own text or an active trip's. */
function selectMatchingBusinessIds(search: string): Sql {
  const words = sql`tsvector_to_array(to_search_words(${search}))`;
  return sql`
    SELECT business_id
    FROM unnest(${words}) AS word, to_search_query(word) AS word_query
    CROSS JOIN LATERAL (
      SELECT id AS business_id FROM businesses WHERE search_words @@ word_query
      UNION
      SELECT business_id FROM trips WHERE active AND search_words @@ word_query
    ) word_match
    GROUP BY business_id HAVING count(*) = (SELECT cardinality(${words}))`;
}

/** Lists the businesses that have an active trip. */
@Injectable()
export class DirectoryRepository {
  constructor(private readonly database: Database) {}

  /** Guides are in slug order, and `cursor` is the last slug of the previous page. */
  async listGuides(search: string, cursor: string): Promise<Page<GuideListing>> {
    const rows = await this.database.queryRows<GuideListing>(sql`
      SELECT business.name, business.slug, business.home_waters AS "homeWaters",
        business.instant_book AS "instantBook", business.currency,
        business.currency_exponent AS "currencyExponent", rating.*,
        cheapest_trip.base_price AS "lowestPrice", cheapest_trip.cover_scene AS scene,
        ${selectImage(sql`coalesce(page.hero_photo_id, cheapest_trip.cover_photo_id)`)} AS image
      FROM (
        SELECT * FROM businesses business
        WHERE slug > ${cursor} AND EXISTS (SELECT ${ACTIVE_TRIPS})
          ${search ? sql`AND id = ANY (ARRAY(${selectMatchingBusinessIds(search)}))` : empty}
        ORDER BY slug LIMIT ${PAGE_SIZE + 1}
      ) business
      CROSS JOIN LATERAL (SELECT * ${ACTIVE_TRIPS} ORDER BY base_price, id LIMIT 1) cheapest_trip
      CROSS JOIN LATERAL (SELECT ${RATING_COLUMNS} FROM reviews WHERE business_id = business.id) rating
      LEFT JOIN site_pages page ON page.business_id = business.id
      ORDER BY business.slug`);
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.slug ?? null) : null };
  }
}

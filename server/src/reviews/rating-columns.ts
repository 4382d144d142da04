import sql from 'sql-template-tag';

/** Aggregates rows of `reviews` into the fields of RatingDto. */
export const RATING_COLUMNS = sql`
  round(avg(rating), 1) AS "averageRating", count(rating) AS "reviewCount"`;

import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { matchVisibleBookings } from '../common/access/booking-visibility.js';
import type { Actor } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import type { ReviewSummaryDto } from './dto/review-summary.dto.js';
import type { CreateReviewDto, ListReviewsQueryDto, ReviewDto } from './dto/review.dto.js';
import { RATING_COLUMNS } from './rating-columns.js';

function selectReviews(actor: Actor): Sql {
  return sql`
    SELECT review.id, review.business_id AS "businessId", trip.title AS "tripTitle",
      CASE WHEN ${matchVisibleBookings(actor)} THEN booking.id END AS "bookingId",
      review.rating, review.text, review.author_name AS "authorName", review.reply,
      review.created_at AS "createdAt",
      (review.created_at AT TIME ZONE ${actor.timeZone})::date AS "localDate"
    FROM reviews review
    LEFT JOIN bookings booking ON booking.id = review.booking_id
    LEFT JOIN trips trip ON trip.id = booking.trip_id
    WHERE review.business_id = ${actor.businessId}`;
}

@Injectable()
export class ReviewsRepository {
  constructor(private readonly database: Database) {}

  async listReviews(actor: Actor, query: ListReviewsQueryDto): Promise<Page<ReviewDto>> {
    const { rating, bookingId } = query;
    const rows = await this.database.queryRows<ReviewDto>(sql`
      ${selectReviews(actor)}
        ${rating ? sql`AND review.rating = ${rating}` : empty}
        ${bookingId ? sql`AND booking.id = ${bookingId} AND ${matchVisibleBookings(actor)}` : empty}
      ${buildPageClauses(query, {
        sortColumn: sql`review.created_at`,
        idColumn: sql`review.id`,
        direction: 'DESC',
      })}`);
    return buildPage(rows, query, (review) => review.createdAt);
  }

  findReview(actor: Actor, reviewId: string): Promise<ReviewDto | undefined> {
    return this.database.queryOptionalRow(sql`${selectReviews(actor)} AND review.id = ${reviewId}`);
  }

  findBookingReview(actor: Actor, bookingId: string): Promise<ReviewDto | undefined> {
    return this.database.queryOptionalRow(
      sql`${selectReviews(actor)} AND review.booking_id = ${bookingId}`,
    );
  }

  getSummary({ businessId, timeZone }: Actor): Promise<ReviewSummaryDto> {
    return this.database.queryRow(sql`
      SELECT ${RATING_COLUMNS},
        (
          SELECT count(*) FROM reviews
          WHERE business_id = ${businessId} AND created_at > now() - interval '14 days'
            AND reply IS NULL
        ) AS "newReviewCount",
        (
          SELECT json_agg(rating_count ORDER BY rating DESC) FROM (
            SELECT star_count AS rating, count(rating) AS "reviewCount"
            FROM generate_series(1, 5) AS star_count
            LEFT JOIN reviews ON business_id = ${businessId} AND rating = star_count
            GROUP BY star_count
          ) rating_count
        ) AS "ratingCounts",
        (
          SELECT json_agg(monthly_rating ORDER BY month)
          FROM date_trunc('month', now() AT TIME ZONE ${timeZone}) AS current_month
          CROSS JOIN generate_series(current_month - interval '5 months', current_month, '1 month')
            AS month_start
          CROSS JOIN LATERAL (
            SELECT to_char(month_start, 'YYYY-MM') AS month, ${RATING_COLUMNS} FROM reviews
            WHERE business_id = ${businessId}
              AND created_at >= month_start AT TIME ZONE ${timeZone}
              AND created_at < (month_start + interval '1 month') AT TIME ZONE ${timeZone}
          ) monthly_rating
        ) AS trend
      FROM reviews WHERE business_id = ${businessId}`);
  }

  /** Does nothing when the booking already has a review. */
  async insertReview(
    businessId: string,
    bookingId: string,
    review: CreateReviewDto,
  ): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO reviews (business_id, booking_id, rating, text, author_name)
      VALUES (${businessId}, ${bookingId}, ${review.rating}, ${review.text}, ${review.authorName})
      ON CONFLICT (booking_id) DO NOTHING`);
  }

  async updateReply(businessId: string, reviewId: string, reply: string | null): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE reviews SET reply = ${reply} WHERE business_id = ${businessId} AND id = ${reviewId}`);
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { selectGalleryImages, selectImage, type StoredImage } from '../../photos/stored-image.js';
import type { RatingDto } from '../../reviews/dto/review-summary.dto.js';
import { RATING_COLUMNS } from '../../reviews/rating-columns.js';
import { GALLERY_SECTION_SIZE } from '../gallery/gallery-section.js';
import { GUIDE_COLUMNS, type GuideRow, matchSlug } from '../guides/guides.repository.js';
import type { PublicReview } from '../reviews/review-card.js';
import { PUBLIC_TRIP_COLUMNS, type PublicTrip } from '../trips/public-trip.js';

export interface HomeContent extends RatingDto {
  /** Null until the guide writes one, as is `about`. */
  headline: string | null;
  about: string | null;
  heroImage: StoredImage | null;
  galleryImages: StoredImage[];
  trips: PublicTrip[];
  reviews: PublicReview[];
}

/** The three latest reviews of the table alias `business`, as a JSON array of PublicReview. */
const LATEST_REVIEWS = sql`
  to_json(ARRAY(
    SELECT json_build_object(
      'rating', review.rating, 'text', review.text, 'reply', review.reply,
      'authorName', review.author_name, 'tripTitle', trip.title,
      'localDate', (review.created_at AT TIME ZONE business.time_zone)::date
    )
    FROM reviews review
    LEFT JOIN bookings booking ON booking.id = review.booking_id
    LEFT JOIN trips trip ON trip.id = booking.trip_id
    WHERE review.business_id = business.id
    ORDER BY review.created_at DESC, review.id DESC LIMIT 3
  ))`;

@Injectable()
export class GuideHomeRepository {
  constructor(private readonly database: Database) {}

  findHome(slug: string): Promise<(HomeContent & { guide: GuideRow }) | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT to_json(guide) AS guide, rating.*,
        nullif(page.headline, '') AS headline, nullif(page.about, '') AS about,
        ${selectImage(sql`page.hero_photo_id`)} AS "heroImage",
        ${selectGalleryImages(sql`business.id`, GALLERY_SECTION_SIZE)} AS "galleryImages",
        (
          SELECT coalesce(json_agg(public_trip ORDER BY trip.created_at), '[]')
          FROM trips trip CROSS JOIN LATERAL (SELECT ${PUBLIC_TRIP_COLUMNS}) public_trip
          WHERE trip.business_id = business.id AND trip.active
        ) AS trips,
        ${LATEST_REVIEWS} AS reviews
      FROM businesses business
      LEFT JOIN site_pages page ON page.business_id = business.id
      CROSS JOIN LATERAL (SELECT ${GUIDE_COLUMNS}) guide
      CROSS JOIN LATERAL (
        SELECT ${RATING_COLUMNS} FROM reviews WHERE business_id = business.id
      ) rating
      WHERE ${matchSlug(slug)}`);
  }
}

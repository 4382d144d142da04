export class RatingDto {
  /** Rounded to one decimal. Null without reviews. */
  averageRating: number | null;
  reviewCount: number;
}

export class RatingCountDto {
  rating: number;
  reviewCount: number;
}

export class MonthlyRatingDto extends RatingDto {
  /** A month in the business time zone, such as `2027-03`. */
  month: string;
}

export class ReviewSummaryDto extends RatingDto {
  /** Reviews of the last 14 days that have no reply. */
  newReviewCount: number;
  /** From five stars to one. */
  ratingCounts: RatingCountDto[];
  /** Six months, ending with the current one. */
  trend: MonthlyRatingDto[];
}

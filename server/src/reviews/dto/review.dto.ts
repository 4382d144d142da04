import { Type } from 'class-transformer';
import { PageQueryDto } from '../../common/dto/page-query.dto.js';
import {
  IsId,
  IsIntInRange,
  IsOmittable,
  IsText,
} from '../../common/validation/value-validators.js';

export const MAX_REVIEW_LENGTH = 2000;

export class CreateReviewDto {
  @Type(() => Number)
  @IsIntInRange(1, 5)
  rating: number;

  @IsText({ maxLength: MAX_REVIEW_LENGTH, multiline: true, allowEmpty: true })
  text: string;

  @IsText({ maxLength: 100 })
  authorName: string;
}

export class SaveReplyDto {
  @IsText({ maxLength: MAX_REVIEW_LENGTH, multiline: true })
  reply: string;
}

export class ListReviewsQueryDto extends PageQueryDto {
  @IsOmittable()
  @Type(() => Number)
  @IsIntInRange(1, 5)
  rating?: number;

  @IsOmittable()
  @IsId()
  bookingId?: string;
}

export class ReviewDto {
  id: string;
  businessId: string;
  /** Null when the member may not see the booking. The other fields are public on the website. */
  bookingId: string | null;
  tripTitle: string | null;
  rating: number;
  text: string;
  authorName: string;
  reply: string | null;
  createdAt: string;
  /** The date of `createdAt` in the business time zone. */
  localDate: string;
}

export class ReviewPageDto {
  items: ReviewDto[];
  nextCursor: string | null;
}

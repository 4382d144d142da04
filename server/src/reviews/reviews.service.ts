import { Injectable } from '@nestjs/common';
import type { GuestBooking } from '../bookings/guest-view/guest-booking.js';
import { createGuestActor } from '../common/access/create-guest-actor.js';
import type { Actor } from '../common/access/member.js';
import { ConflictError, NotFoundError } from '../common/errors/api-error.js';
import type { ReviewSummaryDto } from './dto/review-summary.dto.js';
import type {
  CreateReviewDto,
  ListReviewsQueryDto,
  ReviewDto,
  ReviewPageDto,
} from './dto/review.dto.js';
import { ReviewsRepository } from './reviews.repository.js';

@Injectable()
export class ReviewsService {
  constructor(private readonly reviewsRepository: ReviewsRepository) {}

  listReviews(actor: Actor, query: ListReviewsQueryDto): Promise<ReviewPageDto> {
    return this.reviewsRepository.listReviews(actor, query);
  }

  getSummary(actor: Actor): Promise<ReviewSummaryDto> {
    return this.reviewsRepository.getSummary(actor);
  }

  async getReview(actor: Actor, reviewId: string): Promise<ReviewDto> {
    const review = await this.reviewsRepository.findReview(actor, reviewId);
    if (!review) throw new NotFoundError('Review', reviewId);
    return review;
  }

  async findBookingReview(booking: GuestBooking): Promise<ReviewDto | undefined> {
    if (booking.status !== 'completed') return undefined;
    const actor = createGuestActor(booking.businessId, booking.business.timeZone);
    return this.reviewsRepository.findBookingReview(actor, booking.id);
  }

  /** A booking keeps its first review; a later one is ignored. */
  async createReview(
    { id, businessId, status }: GuestBooking,
    review: CreateReviewDto,
  ): Promise<void> {
    if (status !== 'completed') {
      throw new ConflictError('BOOKING_NOT_COMPLETED', `A ${status} booking cannot be reviewed`);
    }
    await this.reviewsRepository.insertReview(businessId, id, review);
  }

  /** A null `reply` removes the reply. */
  async saveReply(actor: Actor, reviewId: string, reply: string | null): Promise<ReviewDto> {
    await this.reviewsRepository.updateReply(actor.businessId, reviewId, reply);
    return this.getReview(actor, reviewId);
  }
}

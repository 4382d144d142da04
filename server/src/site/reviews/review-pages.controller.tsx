import { Get, HttpStatus, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { GuestBookingsService } from '../../bookings/guest-view/guest-bookings.service.js';
import { createGuestActor } from '../../common/access/create-guest-actor.js';
import { REVIEW_ANCHOR } from '../../reviews/build-review-invitation.js';
import { CreateReviewDto } from '../../reviews/dto/review.dto.js';
import { ReviewsService } from '../../reviews/reviews.service.js';
import { PAGE_SIZE } from '../components/pager.js';
import { GuidesService } from '../guides/guides.service.js';
import {
  FormFields,
  PageController,
  PrivatePage,
  QueryFields,
  type TextFields,
} from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { hasErrors, validateForm } from '../http/validate-form.js';
import { ReviewFormPage } from './review-form-page.js';
import { REVIEW_ERROR_MESSAGES } from './review-form.js';
import { ReviewsPage } from './reviews-page.js';

@PageController()
export class ReviewPagesController {
  constructor(
    private readonly guestBookingsService: GuestBookingsService,
    private readonly guidesService: GuidesService,
    private readonly reviewsService: ReviewsService,
  ) {}

  @Get('guides/:slug/reviews')
  async getReviewsPage(
    @Param('slug') slug: string,
    @QueryFields() { cursor }: TextFields,
  ): Promise<string> {
    const guide = await this.guidesService.getGuideBySlug(slug);
    const actor = createGuestActor(guide.id, guide.timeZone);
    const [summary, page] = await Promise.all([
      this.reviewsService.getSummary(actor),
      this.reviewsService.listReviews(actor, { cursor, limit: PAGE_SIZE }),
    ]);
    return renderPage(<ReviewsPage guide={guide} summary={summary} page={page} cursor={cursor} />);
  }

  @Post('bookings/:token/review')
  @PrivatePage()
  async submitReview(
    @Param('token') token: string,
    @FormFields() values: TextFields,
    @Res() response: Response,
  ): Promise<void> {
    const booking = await this.guestBookingsService.getBookingByToken(token);
    const { rating, text = '', authorName } = values;
    const { dto, errors } = validateForm(
      CreateReviewDto,
      { rating, text, authorName },
      REVIEW_ERROR_MESSAGES,
    );
    if (hasErrors(errors)) {
      const guide = await this.guidesService.getGuideById(booking.businessId);
      const page = <ReviewFormPage guide={guide} booking={booking} form={{ values, errors }} />;
      response.status(HttpStatus.BAD_REQUEST).send(renderPage(page));
      return;
    }
    await this.reviewsService.createReview(booking, dto);
    response.redirect(HttpStatus.SEE_OTHER, `/bookings/${booking.accessToken}#${REVIEW_ANCHOR}`);
  }
}

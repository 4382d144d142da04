import {
  Get,
  Header,
  type HttpRedirectResponse,
  HttpStatus,
  Logger,
  Param,
  Post,
  Redirect,
} from '@nestjs/common';
import { CardPaymentsService } from '../../bookings/card-payments.service.js';
import {
  buildCalendarFile,
  CALENDAR_CONTENT_TYPE,
  CALENDAR_FILE_NAME,
} from '../../bookings/guest-view/build-calendar-file.js';
import { GuestBookingsService } from '../../bookings/guest-view/guest-bookings.service.js';
import { RateLimit } from '../../common/access/rate-limit.js';
import { CheckoutsService } from '../../payments/checkouts.service.js';
import { ReviewsService } from '../../reviews/reviews.service.js';
import { GuidesService } from '../guides/guides.service.js';
import {
  PageController,
  PrivatePage,
  QueryFields,
  type TextFields,
} from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { GuestBookingPage } from './guest-booking-page.js';

@PageController('bookings/:token')
export class GuestBookingController {
  private readonly logger = new Logger(GuestBookingController.name);

  constructor(
    private readonly cardPaymentsService: CardPaymentsService,
    private readonly checkoutsService: CheckoutsService,
    private readonly guestBookingsService: GuestBookingsService,
    private readonly guidesService: GuidesService,
    private readonly reviewsService: ReviewsService,
  ) {}

  @Get()
  @PrivatePage()
  async getBookingPage(
    @Param('token') token: string,
    @QueryFields() query: TextFields,
  ): Promise<string> {
    const booking = await this.guestBookingsService.getBookingByToken(token);
    const [guide, review] = await Promise.all([
      this.guidesService.getGuideById(booking.businessId),
      this.reviewsService.findBookingReview(booking),
    ]);
    const checkout = {
      isOffered: this.checkoutsService.hasProvider(),
      isUnavailable: query.checkout === 'unavailable',
      paidLinkId: query.paid,
    };
    return renderPage(
      <GuestBookingPage guide={guide} booking={booking} checkout={checkout} review={review} />,
    );
  }

  @Get(CALENDAR_FILE_NAME)
  @PrivatePage()
  @Header('Content-Type', CALENDAR_CONTENT_TYPE)
  async getCalendarFile(@Param('token') token: string): Promise<string> {
    return buildCalendarFile(await this.guestBookingsService.getBookingByToken(token));
  }

  @Post('checkout')
  @PrivatePage()
  @RateLimit({ limit: 30, windowMinutes: 10 })
  @Redirect()
  async startCheckout(@Param('token') token: string): Promise<HttpRedirectResponse> {
    const booking = await this.guestBookingsService.getBookingByToken(token);
    const pagePath = `/bookings/${booking.accessToken}`;
    const url = await this.cardPaymentsService.startCheckout(booking).catch((error: unknown) => {
      this.logger.warn(`Checkout for booking ${booking.id} failed: ${String(error)}`);
      return `${pagePath}?checkout=unavailable`;
    });
    return { url: url ?? pagePath, statusCode: HttpStatus.SEE_OTHER };
  }
}

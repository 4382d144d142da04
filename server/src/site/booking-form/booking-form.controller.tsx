import { randomUUID } from 'node:crypto';
import { Get, Header, HttpStatus, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { RateLimit } from '../../common/access/rate-limit.js';
import { ConflictError, ReplayMismatchError } from '../../common/errors/api-error.js';
import { SkippedLocalTimeError } from '../../common/time/local-time.service.js';
import { PUBLIC_BOOKING_RATE_LIMIT } from '../../public-bookings/public-booking-rate-limit.js';
import { PublicBookingsService } from '../../public-bookings/public-bookings.service.js';
import {
  FormFields,
  PageController,
  PrivatePage,
  QueryFields,
  type TextFields,
} from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { type FormState, hasErrors } from '../http/validate-form.js';
import { calculateAdvertisedPrice } from '../trips/public-trip.js';
import { type GuideTrip, PublicTripsService } from '../trips/public-trips.service.js';
import { BookingFormPage } from './booking-form-page.js';
import { parseBookingForm } from './parse-booking-form.js';

const USED_KEY_MESSAGE =
  'You already booked another time with this form. Send it again only if you want both trips.';

@PageController('guides/:slug/trips/:tripId/book')
export class BookingFormController {
  constructor(
    private readonly publicBookingsService: PublicBookingsService,
    private readonly publicTripsService: PublicTripsService,
  ) {}

  @Get()
  // Not `no-store`: Back must restore the form with the idempotency key that it was sent with.
  @Header('Cache-Control', 'private, no-cache')
  async getBookingForm(
    @Param('slug') slug: string,
    @Param('tripId') tripId: string,
    @QueryFields() { localStart }: TextFields,
  ): Promise<string> {
    const guideTrip = await this.publicTripsService.getGuideTrip(slug, tripId);
    const partySize = String(calculateAdvertisedPrice(guideTrip.trip).partySize);
    const values = { idempotencyKey: randomUUID(), localStart, partySize };
    const { errors } = parseBookingForm(guideTrip.trip, values);
    // The other fields are not filled in yet, so only the time can be in error.
    return this.renderForm(guideTrip, {
      values,
      errors: errors.localStart ? { localStart: errors.localStart } : {},
    });
  }

  @Post()
  @PrivatePage()
  @RateLimit(PUBLIC_BOOKING_RATE_LIMIT)
  async submitBookingForm(
    @Param('slug') slug: string,
    @Param('tripId') tripId: string,
    @FormFields() values: TextFields,
    @Res() response: Response,
  ): Promise<void> {
    const guideTrip = await this.publicTripsService.getGuideTrip(slug, tripId);
    const sendForm = async (status: HttpStatus, errors: TextFields): Promise<void> => {
      response.status(status).send(await this.renderForm(guideTrip, { values, errors }));
    };

    const { request, errors } = parseBookingForm(guideTrip.trip, values);
    if (hasErrors(errors)) return sendForm(HttpStatus.BAD_REQUEST, errors);
    try {
      const { url } = await this.publicBookingsService.createBooking(request);
      response.redirect(HttpStatus.SEE_OTHER, new URL(url).pathname);
    } catch (error) {
      if (error instanceof ConflictError || error instanceof SkippedLocalTimeError)
        return sendForm(error.getStatus(), {});
      if (!(error instanceof ReplayMismatchError)) throw error;
      return sendForm(HttpStatus.UNPROCESSABLE_ENTITY, { idempotencyKey: USED_KEY_MESSAGE });
    }
  }

  private async renderForm(guideTrip: GuideTrip, { values, errors }: FormState): Promise<string> {
    const localStart = errors.localStart ? undefined : values.localStart;
    const idempotencyKey = errors.idempotencyKey ? randomUUID() : values.idempotencyKey;
    const alternativeTimes = await this.publicTripsService.findAlternativeTimes(
      guideTrip,
      localStart,
    );
    const form = { values: { ...values, localStart, idempotencyKey }, errors };
    return renderPage(
      <BookingFormPage {...guideTrip} form={form} alternativeTimes={alternativeTimes} />,
    );
  }
}

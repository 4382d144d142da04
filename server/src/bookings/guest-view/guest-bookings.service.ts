import { Injectable } from '@nestjs/common';
import { PublicUrls } from '../../common/config/public-urls.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { GuestBooking } from './guest-booking.js';
import { type GuestBookingRow, GuestBookingsRepository } from './guest-bookings.repository.js';

const ACCESS_TOKEN_PATTERN = /^[\w-]{43}$/;

@Injectable()
export class GuestBookingsService {
  constructor(
    private readonly guestBookingsRepository: GuestBookingsRepository,
    private readonly publicUrls: PublicUrls,
  ) {}

  /** Returns undefined for a job that outlived the booking's business. */
  async findBooking(businessId: string, bookingId: string): Promise<GuestBooking | undefined> {
    const row = await this.guestBookingsRepository.findBooking(businessId, bookingId);
    return row && this.addUrls(row);
  }

  /** An unknown or malformed `accessToken` is a 404. */
  async getBookingByToken(accessToken: string): Promise<GuestBooking> {
    const row =
      ACCESS_TOKEN_PATTERN.test(accessToken) &&
      (await this.guestBookingsRepository.findBookingByToken(accessToken));
    if (!row) throw new NotFoundError('Booking', accessToken);
    return this.addUrls(row);
  }

  private addUrls(row: GuestBookingRow): GuestBooking {
    return {
      ...row,
      url: this.publicUrls.buildBookingUrl(row.accessToken),
      websiteUrl: this.publicUrls.buildWebsiteUrl(row.business.slug),
    };
  }
}

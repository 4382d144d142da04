import { Body, Controller, Post } from '@nestjs/common';
import { Public } from '../common/access/access.decorators.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { CreatePublicBookingDto, PublicBookingDto } from './dto/public-booking.dto.js';
import { PUBLIC_BOOKING_RATE_LIMIT } from './public-booking-rate-limit.js';
import { PublicBookingsService } from './public-bookings.service.js';

@Controller('api/v1/public/bookings')
export class PublicBookingsController {
  constructor(private readonly publicBookingsService: PublicBookingsService) {}

  /** The booking is confirmed with Instant Book, and pending without. Any time but a slot is a 409. */
  @Post()
  @Public()
  @RateLimit(PUBLIC_BOOKING_RATE_LIMIT)
  createPublicBooking(@Body() body: CreatePublicBookingDto): Promise<PublicBookingDto> {
    return this.publicBookingsService.createBooking(body);
  }
}

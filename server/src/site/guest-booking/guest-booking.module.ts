import { Module } from '@nestjs/common';
import { BookingsModule } from '../../bookings/bookings.module.js';
import { PaymentsModule } from '../../payments/payments.module.js';
import { ReviewsModule } from '../../reviews/reviews.module.js';
import { GuidesModule } from '../guides/guides.module.js';
import { GuestBookingController } from './guest-booking.controller.js';

@Module({
  imports: [BookingsModule, GuidesModule, PaymentsModule, ReviewsModule],
  controllers: [GuestBookingController],
})
export class GuestBookingModule {}

import { Module } from '@nestjs/common';
import { BookingEmailsModule } from '../booking-emails/booking-emails.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ReviewInvitations } from './review-invitations.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsRepository } from './reviews.repository.js';
import { ReviewsService } from './reviews.service.js';

@Module({
  imports: [BookingEmailsModule, BookingsModule],
  controllers: [ReviewsController],
  providers: [ReviewInvitations, ReviewsService, ReviewsRepository],
  exports: [ReviewsService],
})
export class ReviewsModule {}

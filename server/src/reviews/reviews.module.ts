import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ReviewInvitations } from './review-invitations.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsRepository } from './reviews.repository.js';
import { ReviewsService } from './reviews.service.js';

@Module({
  imports: [BookingsModule],
  controllers: [ReviewsController],
  providers: [ReviewInvitations, ReviewsService, ReviewsRepository],
  exports: [ReviewsService],
})
export class ReviewsModule {}

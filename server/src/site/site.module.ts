import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { StylesheetController } from './assets/stylesheet.controller.js';
import { GuidesModule } from './guides/guides.module.js';
import { ReviewPagesController } from './reviews/review-pages.controller.js';

@Module({
  imports: [BookingsModule, GuidesModule, ReviewsModule],
  controllers: [ReviewPagesController, StylesheetController],
})
export class SiteModule {}

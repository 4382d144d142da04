import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { CalendarSourcesModule } from '../calendar-sources/calendar-sources.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PublicBookingsModule } from '../public-bookings/public-bookings.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { WebsiteModule } from '../website/website.module.js';
import { StylesheetController } from './assets/stylesheet.controller.js';
import { BookingFormController } from './booking-form/booking-form.controller.js';
import { DirectoryController } from './directory/directory.controller.js';
import { DirectoryRepository } from './directory/directory.repository.js';
import { GalleryController } from './gallery/gallery.controller.js';
import { GuestBookingController } from './guest-booking/guest-booking.controller.js';
import { GuidesRepository } from './guides/guides.repository.js';
import { GuidesService } from './guides/guides.service.js';
import { GuideHomeController } from './home/guide-home.controller.js';
import { GuideHomeRepository } from './home/guide-home.repository.js';
import { GuideHomeService } from './home/guide-home.service.js';
import { ReportPagesController } from './reports/report-pages.controller.js';
import { ReviewPagesController } from './reviews/review-pages.controller.js';
import { SitemapController } from './sitemap/sitemap.controller.js';
import { SitemapRepository } from './sitemap/sitemap.repository.js';
import { PublicTripsRepository } from './trips/public-trips.repository.js';
import { PublicTripsService } from './trips/public-trips.service.js';
import { TripPageController } from './trips/trip-page.controller.js';

@Module({
  imports: [
    AvailabilityModule,
    BookingsModule,
    CalendarSourcesModule,
    PaymentsModule,
    PublicBookingsModule,
    ReportsModule,
    ReviewsModule,
    WebsiteModule,
  ],
  controllers: [
    BookingFormController,
    DirectoryController,
    GalleryController,
    GuestBookingController,
    GuideHomeController,
    ReportPagesController,
    ReviewPagesController,
    SitemapController,
    StylesheetController,
    TripPageController,
  ],
  providers: [
    DirectoryRepository,
    GuideHomeRepository,
    GuideHomeService,
    GuidesRepository,
    GuidesService,
    PublicTripsRepository,
    PublicTripsService,
    SitemapRepository,
  ],
})
export class SiteModule {}

import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.js';
import { AvailabilityModule } from './availability/availability.module.js';
import { BlocksModule } from './blocks/blocks.module.js';
import { BookingEmailsModule } from './booking-emails/booking-emails.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { BusinessesModule } from './businesses/businesses.module.js';
import { CalendarSourcesModule } from './calendar-sources/calendar-sources.module.js';
import { CalendarModule } from './calendar/calendar.module.js';
import { CommonModule } from './common/common.module.js';
import type { AppOptions } from './common/config/app-options.js';
import { GuestsModule } from './guests/guests.module.js';
import { HealthModule } from './health/health.module.js';
import { HomeModule } from './home/home.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PublicBookingsModule } from './public-bookings/public-bookings.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { SettingsModule } from './settings/settings.module.js';
import { SiteModule } from './site/site.module.js';
import { TeamModule } from './team/team.module.js';
import { TripsModule } from './trips/trips.module.js';
import { UsersModule } from './users/users.module.js';
import { WebsiteModule } from './website/website.module.js';

@Module({})
export class AppModule {
  static register(options: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CommonModule.register(options),
        AuthModule,
        AvailabilityModule,
        BlocksModule,
        BookingEmailsModule,
        BookingsModule,
        BusinessesModule,
        CalendarModule,
        CalendarSourcesModule,
        GuestsModule,
        HealthModule,
        HomeModule,
        InsightsModule,
        MessagesModule,
        PhotosModule,
        PublicBookingsModule,
        RealtimeModule,
        ReportsModule,
        ReviewsModule,
        SettingsModule,
        SiteModule,
        TeamModule,
        TripsModule,
        UsersModule,
        WebsiteModule,
      ],
    };
  }
}

import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CalendarSourcesModule } from '../calendar-sources/calendar-sources.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { TeamModule } from '../team/team.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountSettingsController } from './account-settings.controller.js';
import { AccountSettingsService } from './account-settings.service.js';
import { BusinessSettingsController } from './business-settings.controller.js';
import { BusinessSettingsService } from './business-settings.service.js';

@Module({
  imports: [
    AuthModule,
    BusinessesModule,
    CalendarSourcesModule,
    PhotosModule,
    TeamModule,
    TripsModule,
    UsersModule,
  ],
  controllers: [AccountSettingsController, BusinessSettingsController],
  providers: [AccountSettingsService, BusinessSettingsService],
})
export class SettingsModule {}

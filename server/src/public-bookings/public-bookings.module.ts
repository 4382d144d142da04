import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { GuestsModule } from '../guests/guests.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { PublicBookingsController } from './public-bookings.controller.js';
import { PublicBookingsRepository } from './public-bookings.repository.js';
import { PublicBookingsService } from './public-bookings.service.js';

@Module({
  imports: [AvailabilityModule, BookingsModule, GuestsModule, TripsModule],
  controllers: [PublicBookingsController],
  providers: [PublicBookingsService, PublicBookingsRepository],
  exports: [PublicBookingsService],
})
export class PublicBookingsModule {}

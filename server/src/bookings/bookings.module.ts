import { Module } from '@nestjs/common';
import { ConflictsModule } from '../conflicts/conflicts.module.js';
import { GuestsModule } from '../guests/guests.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { BookingEditsService } from './booking-edits.service.js';
import { BookingPaymentsController } from './booking-payments.controller.js';
import { BookingPaymentsService } from './booking-payments.service.js';
import { BookingQueriesRepository } from './booking-queries.repository.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { BookingScheduler } from './booking-scheduler.js';
import { BookingStatusController } from './booking-status.controller.js';
import { BookingStatusService } from './booking-status.service.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { GuestBookingsRepository } from './guest-view/guest-bookings.repository.js';
import { GuestBookingsService } from './guest-view/guest-bookings.service.js';
import { QuickBookService } from './quick-book.service.js';

@Module({
  imports: [ConflictsModule, GuestsModule, PaymentsModule, TripsModule],
  controllers: [BookingsController, BookingPaymentsController, BookingStatusController],
  providers: [
    BookingEditsService,
    BookingPaymentsService,
    BookingQueriesRepository,
    BookingQueriesService,
    BookingScheduler,
    BookingStatusService,
    BookingWriter,
    BookingsRepository,
    GuestBookingsRepository,
    GuestBookingsService,
    QuickBookService,
  ],
  exports: [
    BookingQueriesService,
    BookingScheduler,
    BookingWriter,
    BookingsRepository,
    GuestBookingsService,
  ],
})
export class BookingsModule {}

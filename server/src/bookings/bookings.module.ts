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
import { CardPaymentsService } from './card-payments.service.js';
import { GuestBookingsRepository } from './guest-view/guest-bookings.repository.js';
import { GuestBookingsService } from './guest-view/guest-bookings.service.js';
import { PaymentLinksService } from './payment-links.service.js';
import { PaymentNotificationsController } from './payment-notifications.controller.js';
import { QuickBookService } from './quick-book.service.js';
import { RequestExpiryService } from './request-expiry.service.js';

@Module({
  imports: [ConflictsModule, GuestsModule, PaymentsModule, TripsModule],
  controllers: [
    BookingsController,
    BookingPaymentsController,
    BookingStatusController,
    PaymentNotificationsController,
  ],
  providers: [
    BookingEditsService,
    BookingPaymentsService,
    BookingQueriesRepository,
    BookingQueriesService,
    BookingScheduler,
    BookingStatusService,
    BookingWriter,
    BookingsRepository,
    CardPaymentsService,
    GuestBookingsRepository,
    GuestBookingsService,
    PaymentLinksService,
    QuickBookService,
    RequestExpiryService,
  ],
  exports: [
    BookingQueriesService,
    BookingScheduler,
    BookingWriter,
    CardPaymentsService,
    GuestBookingsService,
  ],
})
export class BookingsModule {}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../common/database/database.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import type { BookingKey } from '../payments/payments.repository.js';
import { PaymentsService } from '../payments/payments.service.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';

/** Cancels the public requests that nobody answered, so that their times open again. */
@Injectable()
export class RequestExpiryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly jobRunner: JobRunner,
    private readonly paymentsService: PaymentsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('expire_booking_requests', '*/5 * * * *', () =>
      this.expireRequests(new Date()),
    );
  }

  async expireRequests(now: Date): Promise<void> {
    for (const bookingKey of await this.bookingsRepository.listOverdueRequests(now)) {
      await this.database.runInTransaction(() => this.expireRequest(bookingKey));
    }
  }

  private async expireRequest(bookingKey: BookingKey): Promise<void> {
    const booking = await this.bookingsRepository.lockBookingByKey(bookingKey);
    // The guide may have answered since the request was listed.
    const isAnswered =
      booking.status !== 'pending' ||
      booking.amountPaid > 0 ||
      (await this.paymentsService.hasOpenLink(booking));
    if (isAnswered) return;
    await this.bookingWriter.writeBooking({
      booking: { ...booking, status: 'cancelled' },
      previous: booking,
      actorUserId: null,
      isExpiry: true,
    });
  }
}

import { Injectable } from '@nestjs/common';
import { EventChannel } from '../common/events/event-channel.js';
import type { BookingRecord } from './booking-record.js';
import { BookingsRepository } from './bookings.repository.js';

export interface BookingChange {
  booking: BookingRecord;
  /** Absent for a new booking. */
  previous?: BookingRecord;
  /** Null when a guest, a payment provider or a job made the change. */
  actorUserId: string | null;
}

/** Writes bookings, and tells the modules that react to them. */
@Injectable()
export class BookingWriter {
  readonly changes = new EventChannel<BookingChange>();

  constructor(private readonly bookingsRepository: BookingsRepository) {}

  /** Call it in a transaction that holds the lock on `previous`. */
  async writeBooking(change: BookingChange): Promise<void> {
    if (change.previous) await this.bookingsRepository.updateBooking(change.booking);
    else await this.bookingsRepository.insertBooking(change.booking);
    await this.changes.publishEvent(change);
  }
}

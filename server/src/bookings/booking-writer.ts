import { Injectable } from '@nestjs/common';
import { EventChannel } from '../common/events/event-channel.js';
import type { PaymentDto } from '../payments/dto/payment.dto.js';
import type { BookingRecord } from './booking-record.js';
import { BookingsRepository } from './bookings.repository.js';
import type { BookingStatus } from './dto/booking.dto.js';

export interface BookingChange {
  booking: BookingRecord;
  /** Absent for a new booking. */
  previous?: BookingRecord;
  /** Null when a guest, a payment provider or a job made the change. */
  actorUserId: string | null;
  /** The payment by which `amountPaid` rose. */
  receivedPayment?: PaymentDto;
  /** The booking was cancelled because nobody answered the request. */
  isExpiry?: boolean;
  /** The caller knows that the guest has no address, which saves a job that would send nothing. */
  lacksGuestEmail?: boolean;
}

export function hasEnteredStatus(change: BookingChange, status: BookingStatus): boolean {
  return change.booking.status === status && change.previous?.status !== status;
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

  /** A new payment link changes what members see of a booking, but no column of its row. */
  publishLinkChange(booking: BookingRecord, actorUserId: string | null): Promise<void> {
    return this.changes.publishEvent({ booking, previous: booking, actorUserId });
  }
}

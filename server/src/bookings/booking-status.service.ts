import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { assertActionAllowed } from './booking-actions.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';
import type { BookingStatus } from './dto/booking.dto.js';

export type StatusAction = 'confirm' | 'cancel' | 'complete' | 'markNoShow';

const STATUS_AFTER_ACTION: Record<StatusAction, BookingStatus> = {
  confirm: 'confirmed',
  cancel: 'cancelled',
  complete: 'completed',
  markNoShow: 'no_show',
};

@Injectable()
export class BookingStatusService {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
  ) {}

  changeStatus(member: Member, bookingId: string, action: StatusAction): Promise<void> {
    return this.database.runInTransaction(async () => {
      const booking = await this.bookingsRepository.lockBooking(member, bookingId);
      assertActionAllowed(member, booking, action);
      await this.bookingWriter.writeBooking({
        booking: { ...booking, status: STATUS_AFTER_ACTION[action] },
        previous: booking,
        actorUserId: member.userId,
      });
    });
  }
}

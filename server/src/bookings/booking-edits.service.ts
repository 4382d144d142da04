import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { LocalTimeService } from '../common/time/local-time.service.js';
import { TripsService } from '../trips/trips.service.js';
import { assertActionAllowed } from './booking-actions.js';
import { type BookingRecord, listAssigneeIds } from './booking-record.js';
import { BookingScheduler } from './booking-scheduler.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';
import { reviseTerms } from './calculate-terms.js';
import type { UpdateBookingDto } from './dto/save-booking.dto.js';

/**
 * Lists the assignees whose time or position changes. The others are not checked again, so that a
 * booking on which a block has landed can still be edited.
 */
function listRescheduledUserIds(current: BookingRecord, revised: BookingRecord): string[] {
  const isMoved = revised.start !== current.start || revised.end !== current.end;
  const currentUserIds = listAssigneeIds(current);
  return listAssigneeIds(revised).filter(
    (userId, index) => isMoved || userId !== currentUserIds[index],
  );
}

/** Changes a booking's trip, time, party size, assignees or notes. */
@Injectable()
export class BookingEditsService {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly localTimeService: LocalTimeService,
    private readonly scheduler: BookingScheduler,
    private readonly tripsService: TripsService,
  ) {}

  updateBooking(member: Member, bookingId: string, changes: UpdateBookingDto): Promise<void> {
    return this.database.runInTransaction(async () => {
      const current = await this.bookingsRepository.lockBooking(member, bookingId);
      assertActionAllowed(member, current, 'edit');
      const revised = await this.reviseBooking(member, current, changes);
      const isReassigned =
        revised.assignedUserId !== current.assignedUserId ||
        revised.mateUserId !== current.mateUserId;
      if (isReassigned) assertActionAllowed(member, current, 'assign');

      await this.scheduler.scheduleBooking(member, {
        userIds: listRescheduledUserIds(current, revised),
        buildBooking: () => revised,
        saveBooking: (booking) =>
          this.bookingWriter.writeBooking({
            booking,
            previous: current,
            actorUserId: member.userId,
          }),
      });
    });
  }

  private async reviseBooking(
    member: Member,
    current: BookingRecord,
    changes: UpdateBookingDto,
  ): Promise<BookingRecord> {
    const {
      tripId = current.tripId,
      partySize = current.partySize,
      localStart,
      ...otherChanges
    } = changes;
    const trip = await this.tripsService.getTrip(member.businessId, tripId);
    const start = localStart
      ? await this.localTimeService.resolveLocalTime(localStart, member.timeZone)
      : current.start;
    return { ...current, ...reviseTerms(current, trip, start, partySize), ...otherChanges };
  }
}

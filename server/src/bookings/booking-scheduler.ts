import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, ConflictError } from '../common/errors/api-error.js';
import { ConflictsService } from '../conflicts/conflicts.service.js';
import { type BookingRecord, listAssigneeIds } from './booking-record.js';
import { BookingsRepository, type LockedMember } from './bookings.repository.js';

/** The parts of the booking transaction that differ by caller. They run with the users locked. */
interface SchedulePlan {
  /** The users whose time the booking may take. */
  userIds: string[];
  /** Returns the id of the booking that an earlier copy of this request created. */
  findReplayedId?: () => Promise<string | undefined>;
  buildBooking: () => Promise<BookingRecord> | BookingRecord;
  saveBooking: (booking: BookingRecord) => Promise<void>;
}

function assertAssignable(booking: BookingRecord, userId: string, members: LockedMember[]): void {
  const role = members.find((member) => member.userId === userId)?.role;
  if (!role) {
    throw new BadRequestError('INVALID_ASSIGNEE', `User ${userId} is not an active member`);
  }
  if (userId === booking.assignedUserId && role === 'mate') {
    throw new BadRequestError('INVALID_ASSIGNEE', `assignedUserId ${userId} has the role mate`);
  }
  if (booking.assignedUserId === booking.mateUserId) {
    throw new BadRequestError('INVALID_ASSIGNEE', 'mateUserId must differ from assignedUserId');
  }
}

/** The one path by which a booking takes anyone's time. */
@Injectable()
export class BookingScheduler {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly conflictsService: ConflictsService,
  ) {}

  /** Returns the booking's id. For an update, the caller's transaction locks the booking row first. */
  scheduleBooking(actor: Actor, plan: SchedulePlan): Promise<string> {
    return this.database.runInTransaction(async () => {
      // Lock the user rows first: concurrent inserts deadlock on the exclusion constraint.
      // The two statements share a round trip, and run in this order.
      const [members, replayedId] = await Promise.all([
        this.bookingsRepository.lockMembers(actor.businessId, plan.userIds),
        plan.findReplayedId?.(),
      ]);
      if (replayedId) return replayedId;

      const booking = await plan.buildBooking();
      const userIds = listAssigneeIds(booking).filter((userId) => plan.userIds.includes(userId));
      for (const userId of userIds) assertAssignable(booking, userId, members);
      await this.assertNoConflict(actor, booking, userIds);
      await plan.saveBooking(booking);
      return booking.id;
    });
  }

  private async assertNoConflict(
    actor: Actor,
    { id: bookingId, start, end }: BookingRecord,
    userIds: string[],
  ): Promise<void> {
    const query = { bookingId, userIds, start, end };
    const conflicts = await this.conflictsService.findConflicts(actor, query);
    if (conflicts.length > 0) {
      throw new ConflictError(
        'BOOKING_CONFLICT',
        `The range ${start} to ${end} overlaps a booking, block or busy time of an assignee`,
        { conflicts },
      );
    }
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { BookingRecord } from '../bookings/booking-record.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { selectConflicts } from '../conflicts/select-conflicts.js';
import type { MemberConflictsDto } from './dto/member-conflicts.dto.js';

/** A recipient of an assignment email, with the details of the booking. */
export interface AssignmentRow {
  userId: string;
  email: string;
  businessName: string;
  tripTitle: string;
  meetingPoint: string | null;
  guestName: string;
  localStart: string;
  localEnd: string;
}

@Injectable()
export class AssignmentsRepository {
  constructor(private readonly database: Database) {}

  listMemberConflicts(
    viewer: Member,
    booking: Pick<BookingRecord, 'id' | 'start' | 'end'>,
  ): Promise<MemberConflictsDto[]> {
    const conflicts = selectConflicts(viewer, {
      bookingId: sql`${booking.id}::uuid`,
      businessId: sql`membership.business_id`,
      userIds: sql`ARRAY[membership.user_id]`,
      start: sql`${booking.start}::timestamptz`,
      end: sql`${booking.end}::timestamptz`,
    });
    return this.database.queryRows(sql`
      SELECT membership.user_id AS "userId",
        (SELECT coalesce(json_agg(found.conflict ORDER BY found.start_at), '[]')
          FROM (${conflicts}) found) AS conflicts
      FROM memberships membership
      WHERE membership.business_id = ${viewer.businessId} AND membership.status = 'active'
      ORDER BY membership.created_at`);
  }

  /** Omits the users who are no longer active members. */
  listAssignments(booking: BookingRecord, userIds: string[]): Promise<AssignmentRow[]> {
    return this.database.queryRows(sql`
      SELECT users.id AS "userId", users.email, business.name AS "businessName",
        trip.title AS "tripTitle", trip.meeting_point AS "meetingPoint",
        coalesce(booking.contact_name, guest.name) AS "guestName",
        booking.start_at AT TIME ZONE business.time_zone AS "localStart",
        booking.end_at AT TIME ZONE business.time_zone AS "localEnd"
      FROM bookings booking
      JOIN businesses business ON business.id = booking.business_id
      JOIN trips trip ON trip.id = booking.trip_id
      JOIN guests guest ON guest.id = booking.guest_id
      JOIN memberships membership
        ON membership.business_id = business.id AND membership.status = 'active'
      JOIN users ON users.id = membership.user_id
      WHERE booking.id = ${booking.id} AND booking.business_id = ${booking.businessId}
        AND users.id = ANY (${userIds}::uuid[])`);
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { BookingRecord } from '../bookings/booking-record.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { selectConflicts } from '../conflicts/select-conflicts.js';
import type { MemberConflictsDto } from './dto/member-conflicts.dto.js';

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
  listRecipients(
    businessId: string,
    userIds: string[],
  ): Promise<{ userId: string; email: string }[]> {
    return this.database.queryRows(sql`
      SELECT users.id AS "userId", users.email
      FROM memberships membership
      JOIN users ON users.id = membership.user_id
      WHERE membership.business_id = ${businessId} AND membership.status = 'active'
        AND users.id = ANY (${userIds}::uuid[])`);
  }
}

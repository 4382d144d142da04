import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';

interface DueReminder {
  businessId: string;
  bookingId: string;
  start: string;
}

@Injectable()
export class BookingEmailsRepository {
  constructor(private readonly database: Database) {}

  /** A null `userId` selects the owner. A revoked member is not found. */
  async findMemberEmail(businessId: string, userId: string | null): Promise<string | undefined> {
    const member = await this.database.queryOptionalRow<{ email: string }>(sql`
      SELECT users.email FROM memberships membership
      JOIN users ON users.id = membership.user_id
      WHERE membership.business_id = ${businessId} AND membership.status = 'active'
        AND ${userId ? sql`users.id = ${userId}` : sql`membership.role = 'owner'`}`);
    return member?.email;
  }

  /**
   * Records and returns the reminders that have become due: from 09:00 local time on the day before
   * a confirmed trip, and not within three hours of booking, when the confirmation is still fresh.
   */
  insertDueReminders(now: Date): Promise<DueReminder[]> {
    return this.database.queryRows(sql`
      WITH reminder AS (
        INSERT INTO booking_reminders (booking_id, start_at)
        SELECT booking.id, booking.start_at
        FROM businesses business
        CROSS JOIN timezone(business.time_zone, ${now}::timestamptz) local_now
        JOIN bookings booking ON booking.business_id = business.id AND booking.status = 'confirmed'
          AND booking.start_at >= (local_now::date + 1)::timestamp AT TIME ZONE business.time_zone
          AND booking.start_at < (local_now::date + 2)::timestamp AT TIME ZONE business.time_zone
        WHERE local_now::time >= '09:00'
          AND booking.created_at <= ${now}::timestamptz - interval '3 hours'
        ON CONFLICT DO NOTHING
        RETURNING booking_id, start_at
      )
      SELECT booking.business_id AS "businessId", booking.id AS "bookingId", reminder.start_at AS start
      FROM reminder JOIN bookings booking ON booking.id = reminder.booking_id`);
  }
}

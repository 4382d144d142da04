import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { ConflictAlertDto } from './dto/conflict.dto.js';
import { selectConflicts, selectOverlaps, STORED_SUBJECT } from './select-conflicts.js';

export interface ConflictingBooking {
  guestName: string;
  tripTitle: string;
  localStart: string;
}

interface ConflictRecipient {
  userId: string;
  email: string;
  bookings: ConflictingBooking[];
}

const IS_UPCOMING = sql`subject.status IN ('pending', 'confirmed')
  AND subject.start_at > now() - interval '24 hours' AND subject.end_at > now()`;

/** The owner gets every alert; other members get those of their own bookings. */
function matchMemberAlerts(member: Member): Sql {
  return sql`alert.business_id = ${member.businessId} AND subject.id = alert.booking_id AND (
    ${hasPermission(member, 'manageAllBookings')}
    OR ${member.userId}::uuid IN (subject.assigned_user_id, subject.mate_user_id)
  )`;
}

@Injectable()
export class ConflictAlertsRepository {
  constructor(private readonly database: Database) {}

  insertMissingAlerts(userId: string): Promise<{ bookingId: string }[]> {
    // A busy time with exactly the booking's range is that booking, listed on another calendar.
    return this.database.queryRows(sql`
      INSERT INTO conflict_alerts (business_id, booking_id, start_at, end_at)
      SELECT subject.business_id, subject.id, overlap.start_at, overlap.end_at
      FROM memberships membership
      JOIN bookings subject ON subject.business_id = membership.business_id AND ${IS_UPCOMING}
      CROSS JOIN LATERAL (${selectOverlaps(STORED_SUBJECT)}) overlap
      WHERE membership.user_id = ${userId}
        AND NOT (overlap.kind = 'busy'
          AND overlap.start_at = subject.start_at AND overlap.end_at = subject.end_at)
      ORDER BY subject.id, overlap.start_at, overlap.end_at
      ON CONFLICT DO NOTHING
      RETURNING booking_id AS "bookingId"`);
  }

  /** Groups bookings under the guide who runs them, and under `userId` where they are the mate. */
  listRecipients(userId: string, bookingIds: string[]): Promise<ConflictRecipient[]> {
    return this.database.queryRows(sql`
      SELECT recipient.id AS "userId", recipient.email, json_agg(json_build_object(
        'guestName', coalesce(booking.contact_name, guest.name),
        'tripTitle', trip.title,
        'localStart', booking.start_at AT TIME ZONE business.time_zone
      ) ORDER BY booking.start_at) AS bookings
      FROM bookings booking
      JOIN businesses business ON business.id = booking.business_id
      JOIN guests guest ON guest.id = booking.guest_id
      JOIN trips trip ON trip.id = booking.trip_id
      JOIN memberships membership ON membership.business_id = booking.business_id
        AND membership.status = 'active'
        AND (membership.user_id = booking.assigned_user_id
          OR (membership.user_id = booking.mate_user_id AND membership.user_id = ${userId}))
      JOIN users recipient ON recipient.id = membership.user_id
      WHERE booking.id = ANY (${bookingIds})
      GROUP BY recipient.id`);
  }

  /** Lists the alerts whose overlap still exists. */
  listAlerts(member: Member): Promise<ConflictAlertDto[]> {
    return this.database.queryRows(sql`
      SELECT DISTINCT ON (subject.start_at, alert.id)
        alert.id, subject.id AS "bookingId", live.conflict,
        coalesce(subject.contact_name, guest.name) AS "guestName",
        subject.start_at AT TIME ZONE ${member.timeZone} AS "localStart"
      FROM conflict_alerts alert
      JOIN bookings subject ON ${matchMemberAlerts(member)} AND ${IS_UPCOMING}
      JOIN guests guest ON guest.id = subject.guest_id
      JOIN LATERAL (${selectConflicts(member, STORED_SUBJECT)}) live
        ON live.start_at = alert.start_at AND live.end_at = alert.end_at
      WHERE alert.end_at > now() AND ${member.userId}::uuid <> ALL (alert.dismissed_by)
      ORDER BY subject.start_at, alert.id`);
  }

  async deleteResolvedAlerts(): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM conflict_alerts alert
      WHERE NOT EXISTS (
        SELECT FROM bookings subject CROSS JOIN LATERAL (${selectOverlaps(STORED_SUBJECT)}) overlap
        WHERE subject.id = alert.booking_id AND ${IS_UPCOMING}
          AND overlap.start_at = alert.start_at AND overlap.end_at = alert.end_at
        -- Keeps this one lookup per alert, instead of a join over every upcoming booking.
        OFFSET 0
      )`);
  }

  /** Returns whether the alert exists. */
  async dismissAlert(member: Member, alertId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      UPDATE conflict_alerts alert
      SET dismissed_by = array_remove(dismissed_by, ${member.userId}) || ${member.userId}::uuid
      FROM bookings subject
      WHERE alert.id = ${alertId} AND ${matchMemberAlerts(member)}`);
    return rowCount > 0;
  }
}

import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import sql, { type Sql } from 'sql-template-tag';
import { matchVisibleBookings } from '../common/access/booking-visibility.js';
import type { Member } from '../common/access/member.js';
import type { Role } from '../common/access/permissions.js';
import { Database } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { BookingKey } from '../payments/payments.repository.js';
import { BOOKING_COLUMNS, RATE_COLUMNS } from './booking-columns.js';
import { type BookingRecord, REQUEST_LIFETIME_HOURS } from './booking-record.js';

export interface LockedMember {
  userId: string;
  role: Role;
}

const RECORD_COLUMNS = sql`${BOOKING_COLUMNS}, ${RATE_COLUMNS},
  booking.contact_name AS "contactName", booking.contact_phone AS "contactPhone"`;

const MUTABLE_COLUMNS = sql`
  trip_id, assigned_user_id, mate_user_id, start_at, end_at, party_size, base_price,
  extra_guest_price, deposit_pct, total_price, deposit_due, amount_paid, status, notes`;

function listMutableValues(booking: BookingRecord): Sql {
  return sql`
    ${booking.tripId}, ${booking.assignedUserId}, ${booking.mateUserId}, ${booking.start},
    ${booking.end}, ${booking.partySize}, ${booking.basePrice}, ${booking.extraGuestPrice},
    ${booking.depositPct}, ${booking.totalPrice}, ${booking.depositDue}, ${booking.amountPaid},
    ${booking.status}, ${booking.notes}`;
}

/** Locks and writes bookings. Reads for display are in BookingQueriesRepository. */
@Injectable()
export class BookingsRepository {
  constructor(private readonly database: Database) {}

  findBooking(businessId: string, bookingId: string): Promise<BookingRecord | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${RECORD_COLUMNS} FROM bookings booking
      WHERE booking.id = ${bookingId} AND booking.business_id = ${businessId}`);
  }

  /** Locks the row until the transaction ends. A booking that the member may not see is a 404. */
  lockBooking(member: Member, bookingId: string): Promise<BookingRecord> {
    return this.lockMatchingBooking(bookingId, matchVisibleBookings(member));
  }

  /** Locks the row for a guest, a payment provider or a job. */
  lockBookingByKey({ id, businessId }: BookingKey): Promise<BookingRecord> {
    return this.lockMatchingBooking(id, sql`booking.business_id = ${businessId}`);
  }

  /** Lists the unanswered public requests, of every business, that are too old or have started. */
  listOverdueRequests(now: Date): Promise<BookingKey[]> {
    return this.database.queryRows(sql`
      SELECT id, business_id AS "businessId" FROM bookings booking
      WHERE status = 'pending' AND source = 'public_site'
        AND (created_at <= ${subHours(now, REQUEST_LIFETIME_HOURS)} OR start_at <= ${now})
        AND NOT EXISTS (
          SELECT FROM payments WHERE booking_id = booking.id AND status IN ('open', 'paid')
        )`);
  }

  /** Locks the users who are active members, in id order so that two callers cannot deadlock. */
  lockMembers(businessId: string, userIds: string[]): Promise<LockedMember[]> {
    return this.database.queryRows(sql`
      SELECT users.id AS "userId", membership.role
      FROM users
      JOIN memberships membership ON membership.user_id = users.id
      WHERE users.id = ANY (${userIds}::uuid[])
        AND membership.business_id = ${businessId} AND membership.status = 'active'
      ORDER BY users.id
      FOR NO KEY UPDATE OF users`);
  }

  async insertBooking(booking: BookingRecord): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO bookings
        (id, business_id, guest_id, source, contact_name, contact_phone, created_by, ${MUTABLE_COLUMNS})
      VALUES (${booking.id}, ${booking.businessId}, ${booking.guestId}, ${booking.source},
        ${booking.contactName}, ${booking.contactPhone}, ${booking.createdBy},
        ${listMutableValues(booking)})`);
  }

  /** The caller holds the row lock, so `booking` has no stale field. */
  async updateBooking(booking: BookingRecord): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE bookings SET (${MUTABLE_COLUMNS}) = (${listMutableValues(booking)})
      WHERE id = ${booking.id} AND business_id = ${booking.businessId}`);
  }

  private async lockMatchingBooking(bookingId: string, condition: Sql): Promise<BookingRecord> {
    const booking = await this.database.queryOptionalRow<BookingRecord>(sql`
      SELECT ${RECORD_COLUMNS} FROM bookings booking
      WHERE booking.id = ${bookingId} AND ${condition}
      FOR NO KEY UPDATE`);
    if (!booking) throw new NotFoundError('Booking', bookingId);
    return booking;
  }
}

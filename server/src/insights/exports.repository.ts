import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { BookingDto } from '../bookings/dto/booking.dto.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { Currency } from '../common/format/format-money.js';
import { convertDatesToSqlRange } from '../common/time/date-range.js';
import type { PaymentDto } from '../payments/dto/payment.dto.js';

type SharedRow = Currency &
  Pick<BookingDto, 'localStart' | 'tripTitle' | 'guestName'> & { bookingId: string };

export interface BookingExportRow
  extends
    SharedRow,
    Pick<BookingDto, 'guestEmail' | 'guestPhone' | 'partySize' | 'status' | 'source' | 'notes'> {
  localCreatedAt: string;
  guideName: string;
  totalPrice: number;
  amountPaid: number;
}

export interface PaymentExportRow extends SharedRow, Pick<PaymentDto, 'amount' | 'method'> {
  localPaidAt: string;
  status: 'paid' | 'refunded';
}

const BOOKING_JOINS = sql`
  JOIN businesses business ON business.id = booking.business_id
  JOIN trips trip ON trip.id = booking.trip_id
  JOIN guests guest ON guest.id = booking.guest_id`;

const SHARED_COLUMNS = sql`
  booking.id AS "bookingId", booking.start_at AT TIME ZONE business.time_zone AS "localStart",
  trip.title AS "tripTitle", coalesce(booking.contact_name, guest.name) AS "guestName",
  business.currency, business.currency_exponent AS "currencyExponent"`;

function matchYear(column: Sql, year: number, timeZone: string): Sql {
  const dates = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const { start, end } = convertDatesToSqlRange(dates, timeZone);
  return sql`${column} >= ${start} AND ${column} < ${end}`;
}

@Injectable()
export class ExportsRepository {
  constructor(private readonly database: Database) {}

  listBookings({ businessId, timeZone }: Member, year: number): Promise<BookingExportRow[]> {
    return this.database.queryRows(sql`
      SELECT ${SHARED_COLUMNS}, guest.email AS "guestEmail",
        coalesce(booking.contact_phone, guest.phone) AS "guestPhone",
        booking.party_size AS "partySize", booking.status, booking.source, booking.notes,
        booking.total_price AS "totalPrice", booking.amount_paid AS "amountPaid",
        booking.created_at AT TIME ZONE business.time_zone AS "localCreatedAt",
        guide.display_name AS "guideName"
      FROM bookings booking ${BOOKING_JOINS}
      JOIN users guide ON guide.id = booking.assigned_user_id
      WHERE booking.business_id = ${businessId}
        AND ${matchYear(sql`booking.start_at`, year, timeZone)}
      ORDER BY booking.start_at, booking.id`);
  }

  listPayments({ businessId, timeZone }: Member, year: number): Promise<PaymentExportRow[]> {
    return this.database.queryRows(sql`
      SELECT ${SHARED_COLUMNS}, payment.amount, payment.method, payment.status,
        payment.paid_at AT TIME ZONE business.time_zone AS "localPaidAt"
      FROM bookings booking ${BOOKING_JOINS}
      JOIN payments payment ON payment.booking_id = booking.id
      WHERE booking.business_id = ${businessId} AND payment.status IN ('paid', 'refunded')
        AND ${matchYear(sql`payment.paid_at`, year, timeZone)}
      ORDER BY payment.paid_at, payment.id`);
  }
}

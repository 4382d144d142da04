import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { selectImage } from '../../photos/stored-image.js';
import type { GuestBooking } from './guest-booking.js';

export type GuestBookingRow = Omit<GuestBooking, 'url' | 'websiteUrl'>;

@Injectable()
export class GuestBookingsRepository {
  constructor(private readonly database: Database) {}

  findBooking(businessId: string, bookingId: string): Promise<GuestBookingRow | undefined> {
    return this.selectBooking(
      sql`booking.id = ${bookingId} AND booking.business_id = ${businessId}`,
    );
  }

  findBookingByToken(accessToken: string): Promise<GuestBookingRow | undefined> {
    return this.selectBooking(sql`booking.access_token = ${accessToken}`);
  }

  private selectBooking(condition: Sql): Promise<GuestBookingRow | undefined> {
    // Anyone can submit another guest's email on the website, so a public booking has no fallback
    // to the stored name and phone.
    return this.database.queryOptionalRow(sql`
      SELECT booking.id, booking.business_id AS "businessId", booking.trip_id AS "tripId",
        booking.guest_id AS "guestId", booking.assigned_user_id AS "assignedUserId",
        booking.mate_user_id AS "mateUserId", booking.start_at AS start, booking.end_at AS end,
        booking.start_at AT TIME ZONE business.time_zone AS "localStart",
        booking.end_at AT TIME ZONE business.time_zone AS "localEnd",
        booking.party_size AS "partySize", booking.total_price AS "totalPrice",
        booking.deposit_due AS "depositDue", booking.amount_paid AS "amountPaid",
        booking.source, booking.status, booking.access_token AS "accessToken",
        booking.reply_token AS "replyToken", booking.created_at AS "createdAt",
        trip.title AS "tripTitle", trip.cover_scene AS "coverScene",
        ${selectImage(sql`trip.cover_photo_id`)} AS "coverImage",
        trip.meeting_point AS "meetingPoint",
        trip.guest_instructions AS "guestInstructions", guide.display_name AS "guideName",
        coalesce(booking.contact_name, stored.name, 'Guest') AS "guestName",
        coalesce(booking.contact_phone, stored.phone) AS "guestPhone",
        guest.email AS "guestEmail",
        json_build_object(
          'name', business.name, 'slug', business.slug, 'timeZone', business.time_zone,
          'currency', business.currency, 'currencyExponent', business.currency_exponent,
          'contactPhone', business.contact_phone, 'contactEmail', business.contact_email,
          'cancellationPolicy', business.cancellation_policy,
          'paymentInstructions', business.payment_instructions, 'paymentUrl', business.payment_url,
          'paymentAccountId', business.payment_account_id
        ) AS business,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', id, 'amount', amount, 'method', method, 'status', status, 'purpose', purpose,
            'isLate', is_late, 'checkoutUrl', checkout_url,
            'paidDate', (paid_at AT TIME ZONE business.time_zone)::date
          )
          FROM payments WHERE booking_id = booking.id ORDER BY created_at, id
        )) AS payments
      FROM bookings booking
      JOIN businesses business ON business.id = booking.business_id
      JOIN trips trip ON trip.id = booking.trip_id
      JOIN users guide ON guide.id = booking.assigned_user_id
      JOIN guests guest ON guest.id = booking.guest_id
      LEFT JOIN LATERAL (SELECT guest.name, guest.phone) stored ON booking.source <> 'public_site'
      WHERE ${condition}`);
  }
}

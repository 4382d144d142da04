import sql from 'sql-template-tag';

/** The columns that BookingRecord and BookingDto share, for the table alias `booking`. */
export const BOOKING_COLUMNS = sql`
  booking.id, booking.business_id AS "businessId", booking.trip_id AS "tripId",
  booking.guest_id AS "guestId", booking.assigned_user_id AS "assignedUserId",
  booking.mate_user_id AS "mateUserId", booking.start_at AS start, booking.end_at AS end,
  booking.party_size AS "partySize", booking.total_price AS "totalPrice",
  booking.deposit_due AS "depositDue", booking.amount_paid AS "amountPaid", booking.source,
  booking.status, booking.notes, booking.created_by AS "createdBy"`;

export const RATE_COLUMNS = sql`
  booking.base_price AS "basePrice", booking.extra_guest_price AS "extraGuestPrice",
  booking.deposit_pct AS "depositPct"`;

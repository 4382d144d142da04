import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { selectCandidates } from '../availability/select-open-windows.js';
import type { BookingStatus } from '../bookings/dto/booking.dto.js';
import { Database } from '../common/database/database.js';
import type { CreatePublicBookingDto } from './dto/public-booking.dto.js';

export interface TripBusiness {
  businessId: string;
  timeZone: string;
  instantBook: boolean;
  /** The members who take public bookings. */
  candidateUserIds: string[];
}

interface StoredRequest {
  bookingId: string;
  tripId: string;
  localStart: string;
}

interface RequestOutcome {
  status: BookingStatus;
  accessToken: string;
}

@Injectable()
export class PublicBookingsRepository {
  constructor(private readonly database: Database) {}

  findTripBusiness(tripId: string): Promise<TripBusiness | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT business.id AS "businessId", business.time_zone AS "timeZone",
        business.instant_book AS "instantBook",
        ARRAY(
          SELECT user_id FROM (${selectCandidates(sql`business.id`)}) candidate
        ) AS "candidateUserIds"
      FROM trips trip JOIN businesses business ON business.id = trip.business_id
      WHERE trip.id = ${tripId}`);
  }

  findRequest(businessId: string, idempotencyKey: string): Promise<StoredRequest | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT booking_id AS "bookingId", trip_id AS "tripId", local_start AS "localStart"
      FROM public_booking_requests
      WHERE business_id = ${businessId} AND idempotency_key = ${idempotencyKey}`);
  }

  async insertRequest(
    businessId: string,
    bookingId: string,
    { idempotencyKey, tripId, localStart }: CreatePublicBookingDto,
  ): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO public_booking_requests
        (business_id, idempotency_key, booking_id, trip_id, local_start)
      VALUES (${businessId}, ${idempotencyKey}, ${bookingId}, ${tripId}, ${localStart})`);
  }

  getOutcome(businessId: string, bookingId: string): Promise<RequestOutcome> {
    return this.database.queryRow(sql`
      SELECT status, access_token AS "accessToken" FROM bookings
      WHERE id = ${bookingId} AND business_id = ${businessId}`);
  }
}

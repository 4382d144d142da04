import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import { type StoredImage, TRIP_IMAGES } from '../photos/stored-image.js';
import type { TripDto } from './dto/trip.dto.js';

export interface TripRow extends Omit<TripDto, 'pricesByPartySize' | 'photos'> {
  photoIds: string[];
  images: StoredImage[];
}

type TripFields = Omit<TripRow, 'id' | 'businessId' | 'images'>;

const TRIP_COLUMNS = sql`
  id, business_id AS "businessId", title, species, duration_hours AS "durationHours", capacity,
  base_price AS "basePrice", extra_guest_price AS "extraGuestPrice", deposit_pct AS "depositPct",
  description, active, departure_times AS "departureTimes", meeting_point AS "meetingPoint",
  guest_instructions AS "guestInstructions", cover_scene AS "coverScene",
  cover_photo_id AS "coverPhotoId", photo_ids AS "photoIds", ${TRIP_IMAGES} AS images`;

const WRITABLE_COLUMNS = sql`
  title, species, duration_hours, capacity, base_price, extra_guest_price, deposit_pct,
  description, active, departure_times, meeting_point, guest_instructions, cover_scene,
  cover_photo_id, photo_ids`;

function listWritableValues(trip: TripFields): Sql {
  const departureTimes = [...new Set(trip.departureTimes)].sort();
  return sql`
    ${trip.title}, ${trip.species}, ${trip.durationHours}, ${trip.capacity}, ${trip.basePrice},
    ${trip.extraGuestPrice}, ${trip.depositPct}, ${trip.description}, ${trip.active},
    ${departureTimes}, ${trip.meetingPoint}, ${trip.guestInstructions}, ${trip.coverScene},
    ${trip.coverPhotoId}, ${trip.photoIds}`;
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: Database) {}

  listTrips(businessId: string): Promise<TripRow[]> {
    return this.database.queryRows(sql`
      SELECT ${TRIP_COLUMNS} FROM trips trip
      WHERE business_id = ${businessId}
      ORDER BY active DESC, created_at, id`);
  }

  findTrip(businessId: string, tripId: string): Promise<TripRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${TRIP_COLUMNS} FROM trips trip WHERE business_id = ${businessId} AND id = ${tripId}`);
  }

  lockTrip(businessId: string, tripId: string): Promise<TripRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${TRIP_COLUMNS} FROM trips trip WHERE business_id = ${businessId} AND id = ${tripId}
      FOR NO KEY UPDATE`);
  }

  insertTrip(businessId: string, trip: TripFields): Promise<TripRow> {
    return this.database.queryRow(sql`
      INSERT INTO trips AS trip (business_id, ${WRITABLE_COLUMNS})
      VALUES (${businessId}, ${listWritableValues(trip)})
      RETURNING ${TRIP_COLUMNS}`);
  }

  updateTrip(trip: TripRow): Promise<TripRow> {
    return this.database.queryRow(sql`
      UPDATE trips trip SET (${WRITABLE_COLUMNS}) = (${listWritableValues(trip)})
      WHERE business_id = ${trip.businessId} AND id = ${trip.id}
      RETURNING ${TRIP_COLUMNS}`);
  }

  /** Returns whether a row was deleted. */
  async deleteUnbookedTrip(businessId: string, tripId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      DELETE FROM trips
      WHERE business_id = ${businessId} AND id = ${tripId}
        AND NOT EXISTS (SELECT FROM bookings WHERE trip_id = trips.id)`);
    return rowCount > 0;
  }
}

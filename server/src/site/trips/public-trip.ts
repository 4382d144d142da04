import sql from 'sql-template-tag';
import { formatCount } from '../../common/format/format-count.js';
import { type StoredImage, TRIP_IMAGES } from '../../photos/stored-image.js';
import { calculatePrice, INCLUDED_PARTY_SIZE, type Rates } from '../../trips/calculate-price.js';
import type { CoverScene, PartyPriceDto } from '../../trips/dto/trip.dto.js';

/** An active trip. Its meeting point and instructions are for booked guests only. */
export interface PublicTrip extends Rates {
  id: string;
  title: string;
  species: string[];
  durationHours: number;
  capacity: number;
  description: string;
  coverScene: CoverScene;
  /** The cover is first. */
  images: StoredImage[];
}

/** The fields of PublicTrip, for the table alias `trip`. */
export const PUBLIC_TRIP_COLUMNS = sql`
  trip.id, trip.title, trip.species, trip.duration_hours AS "durationHours", trip.capacity,
  trip.base_price AS "basePrice", trip.extra_guest_price AS "extraGuestPrice",
  trip.deposit_pct AS "depositPct", trip.description, trip.cover_scene AS "coverScene",
  ${TRIP_IMAGES} AS images`;

/** `guideAddress` is a guide's `path` or `url`. */
export function buildTripAddress(guideAddress: string, tripId: string): string {
  return `${guideAddress}/trips/${tripId}`;
}

/** Prices the largest party that the base price always covers. */
export function calculateAdvertisedPrice(trip: PublicTrip): PartyPriceDto {
  return calculatePrice(trip, Math.min(INCLUDED_PARTY_SIZE, trip.capacity));
}

/** `4 hours · up to 4 guests` */
export function formatTripFacts({ durationHours, capacity }: PublicTrip): string {
  const party = `${capacity > 1 ? 'up to ' : ''}${formatCount(capacity, 'guest')}`;
  return `${formatCount(durationHours, 'hour')} · ${party}`;
}

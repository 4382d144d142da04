import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { BadRequestError } from '../common/errors/api-error.js';
import { calculatePrice } from '../trips/calculate-price.js';
import type { TripDto } from '../trips/dto/trip.dto.js';
import type { BookingTerms } from './booking-record.js';

function assertCapacity({ capacity }: TripDto, partySize: number): void {
  if (partySize > capacity) {
    throw new BadRequestError(
      'CAPACITY_EXCEEDED',
      `partySize ${partySize} exceeds trip capacity ${capacity}`,
      { capacity },
    );
  }
}

/** Calculates terms at the trip's current prices and duration. */
export function calculateTerms(trip: TripDto, start: string, partySize: number): BookingTerms {
  assertCapacity(trip, partySize);
  return {
    tripId: trip.id,
    start,
    end: addMinutes(start, Math.round(trip.durationHours * 60)).toISOString(),
    basePrice: trip.basePrice,
    extraGuestPrice: trip.extraGuestPrice,
    depositPct: trip.depositPct,
    ...calculatePrice(trip, partySize),
  };
}

/** Keeps the rates and duration of `terms`, unless `trip` is another trip. */
export function reviseTerms(
  terms: BookingTerms,
  trip: TripDto,
  start: string,
  partySize: number,
): BookingTerms {
  if (trip.id !== terms.tripId) return calculateTerms(trip, start, partySize);
  // A party that was booked before the capacity was lowered may stay or shrink.
  if (partySize > terms.partySize) assertCapacity(trip, partySize);
  const end = addMilliseconds(start, differenceInMilliseconds(terms.end, terms.start));
  return { ...terms, start, end: end.toISOString(), ...calculatePrice(terms, partySize) };
}

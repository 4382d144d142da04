import type { VNode } from 'preact';
import { formatTripFacts, type PublicTrip } from './public-trip.js';

export function TripFacts({ trip }: { trip: PublicTrip }): VNode {
  return (
    <div class="caption trip-facts">
      <p>{formatTripFacts(trip)}</p>
      {trip.species.length > 0 && <p>{trip.species.join(', ')}</p>}
    </div>
  );
}

import { calendarOutline, flash } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { NextOpenDateDto } from '../../availability/dto/slot.dto.js';
import { formatMoney } from '../../common/format/format-money.js';
import { formatDate } from '../../common/format/format-time.js';
import { ContactButtons } from '../components/contact-links.js';
import { Cover } from '../components/cover.js';
import { EmptyState } from '../components/empty-state.js';
import { Pill } from '../components/pill.js';
import { Section } from '../components/section.js';
import type { Guide } from '../guides/guide.js';
import {
  buildTripAddress,
  calculateAdvertisedPrice,
  type PublicTrip,
} from '../trips/public-trip.js';
import type { GuideTrip } from '../trips/public-trips.service.js';
import { TripFacts } from '../trips/trip-facts.js';

interface TripsSectionProps {
  guide: Guide;
  trips: PublicTrip[];
  nextOpenDates: NextOpenDateDto[];
}

function TripCard({
  guide,
  trip,
  nextOpenDate,
}: GuideTrip & { nextOpenDate?: string | null }): VNode {
  const { partySize, totalPrice } = calculateAdvertisedPrice(trip);
  return (
    <article class="card listing">
      <Cover image={trip.images[0]} scene={trip.coverScene} variant="card" />
      <div class="card-body">
        <h3>
          <a class="card-link" href={buildTripAddress(guide.path, trip.id)}>
            {trip.title}
          </a>
        </h3>
        <TripFacts trip={trip} />
        {nextOpenDate ? (
          <Pill tone="success" icon={guide.instantBook ? flash : calendarOutline}>
            Next open {formatDate(nextOpenDate)}
          </Pill>
        ) : (
          <Pill tone="neutral">No open dates right now</Pill>
        )}
        <div class="cluster spread listing-footer">
          <p>
            <span class="figure">{formatMoney(totalPrice, guide)}</span>{' '}
            <span class="caption">for {partySize}</span>
          </p>
          <span class="button button-small" aria-hidden="true">
            {nextOpenDate ? 'See dates' : 'See trip'}
          </span>
        </div>
      </div>
    </article>
  );
}

export function TripsSection({ guide, trips, nextOpenDates }: TripsSectionProps): VNode {
  const datesByTripId = new Map(nextOpenDates.map((entry) => [entry.tripId, entry.nextOpenDate]));
  return (
    <Section id="trips" title="Trips">
      {trips.length > 0 ? (
        <div class="card-grid">
          {trips.map((trip) => (
            <TripCard guide={guide} trip={trip} nextOpenDate={datesByTripId.get(trip.id)} />
          ))}
        </div>
      ) : (
        <EmptyState
          scene="offshore"
          title="No trips to book right now"
          message="New trips appear here as soon as we list them."
        >
          <ContactButtons guide={guide} />
        </EmptyState>
      )}
    </Section>
  );
}

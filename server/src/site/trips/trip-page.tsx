import type { VNode } from 'preact';
import { buildCoverUrl } from '../assets/cover-source.js';
import { Cover } from '../components/cover.js';
import { InstantBookPill } from '../components/instant-book-pill.js';
import { PhotoGrid } from '../components/photo-grid.js';
import type { PageMetadata } from '../layout/document.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { buildTripAddress, formatTripFacts } from './public-trip.js';
import type { GuideTrip } from './public-trips.service.js';
import { SlotPicker, type SlotPickerProps } from './slot-picker.js';
import { TripDetails } from './trip-details.js';
import { TripFacts } from './trip-facts.js';

function buildTripMetadata({ guide, trip }: GuideTrip): PageMetadata {
  const url = buildTripAddress(guide.url, trip.id);
  const description =
    trip.description || `A guided fishing trip with ${guide.name}: ${formatTripFacts(trip)}.`;
  const imageUrl = buildCoverUrl({ image: trip.images[0], scene: trip.coverScene }, url);
  const structuredData = {
    '@type': 'Product',
    name: trip.title,
    description,
    image: imageUrl,
    brand: { '@type': 'Brand', name: guide.name },
    offers: {
      '@type': 'Offer',
      url,
      price: trip.basePrice / 10 ** guide.currencyExponent,
      priceCurrency: guide.currency,
    },
  };
  return { url, description, imageUrl, structuredData };
}

export function TripPage(props: SlotPickerProps): VNode {
  const { guide, trip } = props;
  const [coverImage, ...otherImages] = trip.images;
  return (
    <GuideLayout
      guide={guide}
      section="Trips"
      title={trip.title}
      metadata={buildTripMetadata(props)}
    >
      <div class="container trip-layout">
        <div class="stack">
          <Cover image={coverImage} scene={trip.coverScene} variant="trip" />
          <div class="stack tight">
            <div class="cluster spread">
              <h1>{trip.title}</h1>
              {guide.instantBook && <InstantBookPill />}
            </div>
            <TripFacts trip={trip} />
          </div>
        </div>
        <div class="trip-booking">
          <SlotPicker {...props} />
        </div>
        <div class="stack trip-about">
          {trip.description && <p class="multiline">{trip.description}</p>}
          {otherImages.length > 0 && <PhotoGrid images={otherImages} subject={trip.title} />}
          <TripDetails guide={guide} trip={trip} />
        </div>
      </div>
    </GuideLayout>
  );
}

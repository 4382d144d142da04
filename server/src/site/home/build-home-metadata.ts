import { buildCoverUrl } from '../assets/cover-source.js';
import type { Guide } from '../guides/guide.js';
import type { PageMetadata } from '../layout/document.js';
import { buildDefaultAbout } from './default-texts.js';
import type { HomeContent } from './guide-home.repository.js';

export function buildHomeMetadata(guide: Guide, content: HomeContent): PageMetadata {
  const { url } = guide;
  const { averageRating, reviewCount } = content;
  const description = content.about ?? buildDefaultAbout(guide);
  const imageUrl = buildCoverUrl({ image: content.heroImage, scene: 'sunrise' }, url);
  // JSON omits the undefined properties.
  const structuredData = {
    '@type': 'LocalBusiness',
    name: guide.name,
    url,
    description,
    image: imageUrl,
    areaServed: guide.homeWaters || undefined,
    telephone: guide.contactPhone ?? undefined,
    email: guide.contactEmail ?? undefined,
    aggregateRating: averageRating
      ? { '@type': 'AggregateRating', ratingValue: averageRating, reviewCount }
      : undefined,
  };
  return { url, description, imageUrl, structuredData };
}

import { calendarOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { Hero } from '../components/hero.js';
import { HomeWaters } from '../components/home-waters.js';
import { Icon } from '../components/icon.js';
import { GallerySection } from '../gallery/gallery-section.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { LatestReportsSection } from '../reports/latest-reports-section.js';
import { LatestReviewsSection } from '../reviews/latest-reviews-section.js';
import { RatingLine } from '../reviews/stars.js';
import { AboutSection } from './about-section.js';
import { buildHomeMetadata } from './build-home-metadata.js';
import { buildDefaultHeadline } from './default-texts.js';
import type { GuideHome } from './guide-home.service.js';
import { TripsSection } from './trips-section.js';

export function GuideHomePage({ guide, content, nextOpenDates, reports }: GuideHome): VNode {
  return (
    <GuideLayout
      guide={guide}
      title={`${guide.name} · Guided fishing trips`}
      metadata={buildHomeMetadata(guide, content)}
      hasHero
    >
      <Hero image={content.heroImage} scene="sunrise">
        <HomeWaters text={guide.homeWaters} />
        <h1>{content.headline ?? buildDefaultHeadline(guide)}</h1>
        {content.reviewCount > 0 && (
          <a href={`${guide.path}/reviews`}>
            <RatingLine rating={content} />
          </a>
        )}
        {content.trips.length > 0 && (
          <a class="button" href="#trips">
            <Icon icon={calendarOutline} />
            See open dates
          </a>
        )}
      </Hero>
      <TripsSection guide={guide} trips={content.trips} nextOpenDates={nextOpenDates} />
      <AboutSection guide={guide} content={content} />
      <GallerySection guide={guide} images={content.galleryImages} />
      <LatestReportsSection guide={guide} reports={reports} />
      <LatestReviewsSection guide={guide} reviews={content.reviews} />
    </GuideLayout>
  );
}

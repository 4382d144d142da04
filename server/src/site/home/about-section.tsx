import { fishOutline, flashOutline, locationOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { ContactLinks } from '../components/contact-links.js';
import { Fact } from '../components/fact.js';
import { Section } from '../components/section.js';
import type { Guide } from '../guides/guide.js';
import { describeConfirmation } from '../guides/describe-confirmation.js';
import { buildDefaultAbout } from './default-texts.js';
import type { HomeContent } from './guide-home.repository.js';

export function AboutSection({ guide, content }: { guide: Guide; content: HomeContent }): VNode {
  const species = [...new Set(content.trips.flatMap((trip) => trip.species))].join(', ');
  return (
    <Section id="about" title="About us">
      <div class="about-layout">
        <div class="stack">
          <p class="about-text multiline">{content.about ?? buildDefaultAbout(guide)}</p>
          <ContactLinks guide={guide} />
        </div>
        <div class="card card-body stack">
          {guide.homeWaters && (
            <Fact icon={locationOutline} label="Home waters">
              {guide.homeWaters}
            </Fact>
          )}
          {species && (
            <Fact icon={fishOutline} label="We fish for">
              {species}
            </Fact>
          )}
          <Fact icon={flashOutline} label="Booking">
            {describeConfirmation(guide)}
          </Fact>
        </div>
      </div>
    </Section>
  );
}

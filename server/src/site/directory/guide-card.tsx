import type { VNode } from 'preact';
import { formatMoney } from '../../common/format/format-money.js';
import { Cover } from '../components/cover.js';
import { HomeWaters } from '../components/home-waters.js';
import { InstantBookPill } from '../components/instant-book-pill.js';
import { RatingLine } from '../reviews/stars.js';
import type { GuideListing } from './directory.repository.js';

export function GuideCard({ guide }: { guide: GuideListing }): VNode {
  return (
    <article class="card listing">
      <Cover image={guide.image} scene={guide.scene} variant="card" />
      <div class="card-body">
        <h3>
          <a class="card-link" href={`/guides/${guide.slug}`}>
            {guide.name}
          </a>
        </h3>
        <HomeWaters text={guide.homeWaters} />
        <RatingLine rating={guide} />
        <div class="cluster spread listing-footer">
          <p>
            <span class="caption">From</span>{' '}
            <span class="figure">{formatMoney(guide.lowestPrice, guide)}</span>
          </p>
          {guide.instantBook && <InstantBookPill />}
        </div>
      </div>
    </article>
  );
}

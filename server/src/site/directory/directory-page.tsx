import type { ComponentChildren, VNode } from 'preact';
import type { Page } from '../../common/database/pagination.js';
import { EmptyState } from '../components/empty-state.js';
import { Hero } from '../components/hero.js';
import { Section } from '../components/section.js';
import { PLATFORM_NAME, PlatformLayout } from '../layout/platform-layout.js';
import type { GuideListing } from './directory.repository.js';
import { GuideCard } from './guide-card.js';

export const MAX_SEARCH_LENGTH = 100;

const TITLE = 'Find your fishing guide';
const DESCRIPTION = 'See open dates, read fresh reports and book directly with the guide.';

interface GuideResultsProps {
  search: string;
  guides: Page<GuideListing>;
}

interface DirectoryPageProps extends GuideResultsProps {
  url: string;
  /** Further sections, below the guides. */
  children?: ComponentChildren;
}

function GuideResults({ search, guides: { items, nextCursor } }: GuideResultsProps): VNode {
  if (items.length === 0) {
    return search ? (
      <EmptyState
        scene="river"
        title="No guides match"
        message="Try a place, a species or part of a guide’s name."
      >
        <a class="button button-secondary" href="/#guides">
          Show all guides
        </a>
      </EmptyState>
    ) : (
      <EmptyState
        scene="river"
        title="No guides yet"
        message="Guides appear here once they list a trip."
      />
    );
  }
  return (
    <>
      <div class="card-grid">
        {items.map((guide) => (
          <GuideCard guide={guide} />
        ))}
      </div>
      {nextCursor && (
        <div class="cluster pager">
          <a
            class="button button-secondary"
            rel="next"
            href={`/?${new URLSearchParams({ q: search, after: nextCursor })}#guides`}
          >
            More guides
          </a>
        </div>
      )}
    </>
  );
}

export function DirectoryPage({ url, search, guides, children }: DirectoryPageProps): VNode {
  const structuredData = { '@type': 'WebSite', name: PLATFORM_NAME, url };
  return (
    <PlatformLayout
      title={TITLE}
      metadata={{ url, description: DESCRIPTION, structuredData }}
      hasHero
    >
      <Hero image={null} scene="offshore">
        <h1>{TITLE}</h1>
        <p>{DESCRIPTION}</p>
        <form class="search-form" role="search" action="/#guides">
          <input
            class="input"
            type="search"
            name="q"
            value={search}
            maxLength={MAX_SEARCH_LENGTH}
            placeholder="Place or species"
            aria-label="Search guides"
          />
          <button class="button">Search</button>
        </form>
      </Hero>
      <Section id="guides" title={search ? `Guides for “${search}”` : 'Guides'}>
        <GuideResults search={search} guides={guides} />
      </Section>
      {children}
    </PlatformLayout>
  );
}

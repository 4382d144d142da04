import { chevronBack } from 'ionicons/icons';
import type { VNode } from 'preact';
import { Icon } from '../components/icon.js';
import type { Guide } from '../guides/guide.js';

export type GuideSection = 'Trips' | 'Reports' | 'Gallery' | 'Reviews';

export interface GuideHeaderProps {
  guide: Guide;
  /** The link to mark as current. */
  section?: GuideSection;
  /** The page starts with a `Hero`, over which the header is drawn. */
  hasHero?: boolean;
}

/** A section without content has no link. */
function listLinks(guide: Guide): { label: GuideSection; href: string }[] {
  const links = [
    { label: 'Trips', href: `${guide.path}#trips`, isShown: true },
    { label: 'Reports', href: `${guide.path}/reports`, isShown: guide.hasReports },
    { label: 'Gallery', href: `${guide.path}/gallery`, isShown: guide.hasGallery },
    { label: 'Reviews', href: `${guide.path}/reviews`, isShown: guide.hasReviews },
  ] as const;
  return links.filter((link) => link.isShown);
}

export function GuideHeader({ guide, section, hasHero }: GuideHeaderProps): VNode {
  const isBooking = section === 'Trips';
  // A guest who is booking, or who has booked, is not asked to book.
  const hasBookButton = hasHero || (section !== undefined && !isBooking);
  return (
    <header class={hasHero ? 'site-header site-header-overlay' : 'site-header'}>
      <div class="container site-header-row">
        <a class="brand" href={guide.path}>
          {isBooking && <Icon icon={chevronBack} />}
          <span>{guide.name}</span>
        </a>
        <nav class="site-nav" aria-label="Website">
          {listLinks(guide).map(({ label, href }) => (
            <a href={href} aria-current={label === section ? 'true' : undefined}>
              {label}
            </a>
          ))}
        </nav>
        {hasBookButton && (
          <a class="button button-small" href={`${guide.path}#trips`}>
            Book a trip
          </a>
        )}
      </div>
    </header>
  );
}

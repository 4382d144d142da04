import type { ComponentChildren, VNode } from 'preact';
import { ContactLinks } from '../components/contact-links.js';
import type { Guide } from '../guides/guide.js';
import { Document, type PageMetadata } from './document.js';
import { GuideHeader, type GuideHeaderProps } from './guide-header.js';
import { PlatformLink } from './platform-layout.js';

interface GuideLayoutProps extends GuideHeaderProps {
  title: string;
  /** A page without metadata is private. */
  metadata?: PageMetadata;
  children: ComponentChildren;
}

function GuideFooter({ guide }: { guide: Guide }): VNode {
  return (
    <footer class="site-footer">
      <div class="container site-footer-row">
        <div>
          <p class="card-title">{guide.name}</p>
          <p class="muted">{guide.homeWaters}</p>
        </div>
        <ContactLinks guide={guide} />
      </div>
      <div class="container site-footer-credit">
        <span class="caption">Bookings by</span>
        <PlatformLink />
      </div>
    </footer>
  );
}

/** A page of one guide's website. */
export function GuideLayout({ title, metadata, children, ...header }: GuideLayoutProps): VNode {
  return (
    <Document title={title} siteName={header.guide.name} metadata={metadata}>
      <GuideHeader {...header} />
      <main id="content">{children}</main>
      <GuideFooter guide={header.guide} />
    </Document>
  );
}

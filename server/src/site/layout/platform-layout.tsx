import type { ComponentChildren, VNode } from 'preact';
import { LOGO_PATH } from '../assets/static-assets.js';
import { Document, type PageMetadata } from './document.js';

export const PLATFORM_NAME = 'Skiffbook';

interface PlatformLayoutProps {
  title: string;
  /** A page without metadata is private. */
  metadata?: PageMetadata;
  /** The page starts with a `Hero`, over which the header is drawn. */
  hasHero?: boolean;
  children: ComponentChildren;
}

export function PlatformLink(): VNode {
  return (
    <a class="brand" href="/">
      <img src={LOGO_PATH} alt="" width={32} height={32} />
      <span>{PLATFORM_NAME}</span>
    </a>
  );
}

/** A page that belongs to no single guide. */
export function PlatformLayout({ title, metadata, hasHero, children }: PlatformLayoutProps): VNode {
  return (
    <Document title={title} siteName={PLATFORM_NAME} metadata={metadata}>
      <header class={hasHero ? 'site-header site-header-overlay' : 'site-header'}>
        <div class="container site-header-row">
          <PlatformLink />
          <a class="button button-small" href="/#guides">
            Find a guide
          </a>
        </div>
      </header>
      <main id="content">{children}</main>
      <footer class="site-footer">
        <div class="container site-footer-row">
          <PlatformLink />
          <p class="muted">Book directly with independent fishing guides.</p>
        </div>
      </footer>
    </Document>
  );
}

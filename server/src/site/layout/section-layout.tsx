import type { ComponentChildren, VNode } from 'preact';
import type { Guide } from '../guides/guide.js';
import type { GuideSection } from './guide-header.js';
import { GuideLayout } from './guide-layout.js';

interface SectionLayoutProps {
  guide: Guide;
  section: Exclude<GuideSection, 'Trips'>;
  title: string;
  description: string;
  /** The image of the page's link preview. */
  imageUrl?: string;
  children: ComponentChildren;
}

/** The page of a website's reports, gallery or reviews. */
export function SectionLayout({
  description,
  imageUrl,
  children,
  ...layout
}: SectionLayoutProps): VNode {
  const name = layout.section.toLowerCase();
  const metadata = { url: `${layout.guide.url}/${name}`, description, imageUrl };
  return (
    <GuideLayout {...layout} metadata={metadata}>
      <div id={name} class="container section stack">
        <div class="stack tight">
          <h1>{layout.title}</h1>
          <p class="muted">{description}</p>
        </div>
        {children}
      </div>
    </GuideLayout>
  );
}

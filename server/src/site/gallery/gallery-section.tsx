import type { VNode } from 'preact';
import type { StoredImage } from '../../photos/stored-image.js';
import { Section } from '../components/section.js';
import type { Guide } from '../guides/guide.js';
import { PhotoGrid } from '../components/photo-grid.js';

/** One large tile and four small ones fill the grid at both of its column counts. */
export const GALLERY_SECTION_SIZE = 5;

interface GallerySectionProps {
  guide: Guide;
  images: StoredImage[];
}

/** The start of the gallery, on a guide's home page. */
export function GallerySection({ guide, images }: GallerySectionProps): VNode | null {
  if (images.length === 0) return null;
  return (
    <Section
      id="gallery"
      title="On the water"
      link={{ href: `${guide.path}/gallery`, label: 'All photos' }}
    >
      <PhotoGrid images={images} subject={guide.name} />
    </Section>
  );
}

import type { VNode } from 'preact';
import type { StoredImage } from '../../photos/stored-image.js';
import { EmptyState } from '../components/empty-state.js';
import type { Guide } from '../guides/guide.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { PhotoGrid } from './photo-grid.js';

interface GalleryPageProps {
  guide: Guide;
  images: StoredImage[];
  /** The image of the page's link preview. */
  imageUrl: string | undefined;
}

export function GalleryPage({ guide, images, imageUrl }: GalleryPageProps): VNode {
  const description = `Days on the water with ${guide.name}`;
  return (
    <GuideLayout
      guide={guide}
      title="Gallery"
      section="Gallery"
      metadata={{ url: `${guide.url}/gallery`, description, imageUrl }}
    >
      <div class="container section stack">
        <div class="stack tight">
          <h1>Gallery</h1>
          <p class="muted">{description}</p>
        </div>
        {images.length > 0 ? (
          <PhotoGrid images={images} subject={guide.name} />
        ) : (
          <EmptyState
            scene="redfish"
            title="No photos yet"
            message="Come fishing, and yours could be the first."
          >
            <a class="button" href={`${guide.path}#trips`}>
              See our trips
            </a>
          </EmptyState>
        )}
      </div>
    </GuideLayout>
  );
}

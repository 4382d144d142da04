import type { VNode } from 'preact';
import type { StoredImage } from '../../photos/stored-image.js';
import { buildCoverUrl } from '../assets/cover-source.js';
import { EmptySection } from '../components/empty-section.js';
import { PhotoGrid } from '../components/photo-grid.js';
import type { Guide } from '../guides/guide.js';
import { SectionLayout } from '../layout/section-layout.js';

export function GalleryPage({ guide, images }: { guide: Guide; images: StoredImage[] }): VNode {
  return (
    <SectionLayout
      guide={guide}
      section="Gallery"
      title="Gallery"
      description={`Days on the water with ${guide.name}`}
      imageUrl={buildCoverUrl({ image: images[0], scene: 'sunrise' }, guide.url)}
    >
      {images.length > 0 ? (
        <PhotoGrid images={images} subject={guide.name} />
      ) : (
        <EmptySection
          guide={guide}
          scene="redfish"
          title="No photos yet"
          message="Come fishing, and yours could be the first."
        />
      )}
    </SectionLayout>
  );
}

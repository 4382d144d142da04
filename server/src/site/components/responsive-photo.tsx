import type { VNode } from 'preact';
import { getPhotoPath, LONG_EDGE_BY_SIZE, PHOTO_SIZES } from '../../photos/photo-sizes.js';
import type { StoredImage } from '../../photos/stored-image.js';

interface ResponsivePhotoProps {
  image: StoredImage;
  alt: string;
  /** The `sizes` attribute: the width at which the page shows the photo. */
  sizes: string;
  class?: string;
  /** Set for a photo in the first viewport. Others load lazily. */
  isEager?: boolean;
}

function buildSourceSet({ storagePath, width, height }: StoredImage): string {
  // Keyed by width: the sizes of a small photo coincide, and `srcset` forbids a repeated width.
  const pathsByWidth = new Map(
    PHOTO_SIZES.map((size) => {
      const scale = Math.min(1, LONG_EDGE_BY_SIZE[size] / Math.max(width, height));
      return [Math.ceil(width * scale), getPhotoPath(storagePath, size)];
    }),
  );
  return [...pathsByWidth].map(([pixelWidth, path]) => `${path} ${pixelWidth}w`).join(', ');
}

export function ResponsivePhoto({ image, isEager, ...attributes }: ResponsivePhotoProps): VNode {
  return (
    <img
      {...attributes}
      src={getPhotoPath(image.storagePath, 'medium')}
      srcset={buildSourceSet(image)}
      width={image.width}
      height={image.height}
      loading={isEager ? 'eager' : 'lazy'}
    />
  );
}

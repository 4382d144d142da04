import type { VNode } from 'preact';
import { getPhotoPath } from '../../photos/photo-sizes.js';
import type { StoredImage } from '../../photos/stored-image.js';
import type { CoverScene } from '../../trips/dto/trip.dto.js';
import { getScenePath, getScenePreviewPath } from '../assets/static-assets.js';
import { ResponsivePhoto } from '../gallery/responsive-photo.js';

/** A photo, and the illustration that replaces a missing one. */
export interface CoverSource {
  image: StoredImage | null | undefined;
  scene: CoverScene;
}

const SIZES_BY_VARIANT = {
  card: '(min-width: 720px) 400px, 100vw',
  trip: '(min-width: 900px) 720px, 100vw',
  hero: '100vw',
};

export function getCoverPreviewPath({ image, scene }: CoverSource): string {
  return image ? getPhotoPath(image.storagePath, 'medium') : getScenePreviewPath(scene);
}

export function Cover({
  image,
  scene,
  variant,
}: CoverSource & { variant: keyof typeof SIZES_BY_VARIANT }): VNode {
  const className = `${variant}-cover`;
  if (!image) return <img class={className} src={getScenePath(scene)} alt="" />;
  const sizes = SIZES_BY_VARIANT[variant];
  return (
    <ResponsivePhoto
      class={className}
      image={image}
      alt=""
      sizes={sizes}
      isEager={variant !== 'card'}
    />
  );
}

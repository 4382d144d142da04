import { getPhotoPath } from '../../photos/photo-sizes.js';
import type { StoredImage } from '../../photos/stored-image.js';
import type { CoverScene } from '../../trips/dto/trip.dto.js';
import { getScenePreviewPath } from './static-assets.js';

/** A photo, and the illustration that replaces a missing one. */
export interface CoverSource {
  image: StoredImage | null | undefined;
  scene: CoverScene;
}

/** Returns a raster image for a link preview or an email, on the origin of `pageUrl`. */
export function buildCoverUrl({ image, scene }: CoverSource, pageUrl: string): string {
  const path = image ? getPhotoPath(image.storagePath, 'medium') : getScenePreviewPath(scene);
  return new URL(path, pageUrl).href;
}

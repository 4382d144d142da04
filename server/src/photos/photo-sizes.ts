/** The long edge of each stored size, in pixels. A smaller photo is not enlarged. */
export const LONG_EDGE_BY_SIZE = { thumbnail: 560, medium: 1200, large: 2048 };

export type PhotoSize = keyof typeof LONG_EDGE_BY_SIZE;

export const PHOTO_SIZES = Object.keys(LONG_EDGE_BY_SIZE) as PhotoSize[];

export const MEDIA_PATH_PREFIX = '/media';

export function getPhotoFileName(size: PhotoSize): string {
  return `${size}.jpg`;
}

/** Returns the URL path at which one size of a photo is served. */
export function getPhotoPath(storagePath: string, size: PhotoSize): string {
  return `${MEDIA_PATH_PREFIX}/${storagePath}/${getPhotoFileName(size)}`;
}

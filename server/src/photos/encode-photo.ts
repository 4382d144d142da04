import sharp from 'sharp';
import { InvalidImageError, PhotoTooLargeError } from './photo-errors.js';
import { LONG_EDGE_BY_SIZE, type PhotoSize } from './photo-sizes.js';

const MAX_MEGAPIXELS = 50;
const JPEG_QUALITY = 82;

interface EncodedImage {
  data: Buffer;
  info: { width: number; height: number };
}

export type EncodedPhoto = Record<PhotoSize, EncodedImage>;

/** Returns an upright JPEG of each size. sharp writes no metadata unless it is asked to. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new PhotoTooLargeError(`${MAX_MEGAPIXELS} megapixels`);
  }

  const large = await encodeSize(upload, 'large').catch(throwInvalidImage);
  const [medium, thumbnail] = await Promise.all([
    encodeSize(large.data, 'medium'),
    encodeSize(large.data, 'thumbnail'),
  ]);
  return { large, medium, thumbnail };
}

function encodeSize(input: Buffer, size: PhotoSize): Promise<EncodedImage> {
  const longEdge = LONG_EDGE_BY_SIZE[size];
  // The default level, `warning`, also rejects the harmless quirks of some phones' JPEG encoders.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

function throwInvalidImage(): never {
  throw new InvalidImageError();
}

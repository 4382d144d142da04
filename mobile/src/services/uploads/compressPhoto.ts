import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE = 2048;
const JPEG_QUALITY = 0.85;

/** Returns the URI of a temporary JPEG with a long edge of at most 2048 pixels. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered image is upright, whereas a picker may report the dimensions before rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_LONG_EDGE) {
      const original = image;
      context.resize(width > height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE });
      image = await context.renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo holds about 50 MB that the garbage collector does not account for.
    image.release();
    context.release();
  }
}

import { parse } from 'exifr';
import type { PickedImage } from '@/adapters/MediaAdapters';

type Exif = PickedImage['exif'];

/** Converts exifr's degrees, minutes and seconds to the unsigned decimal that iOS reports. */
function convertToDegrees(parts: unknown): number | undefined {
  if (!Array.isArray(parts)) return undefined;
  return (parts as number[]).reduce((sum, part, index) => sum + part / 60 ** index, 0);
}

async function readImageFile(file: File): Promise<PickedImage> {
  const tags = (await parse(file, { reviveValues: false }).catch(() => undefined)) as
    Exif | undefined;
  return {
    uri: URL.createObjectURL(file),
    exif: {
      ...tags,
      GPSLatitude: convertToDegrees(tags?.GPSLatitude),
      GPSLongitude: convertToDegrees(tags?.GPSLongitude),
    },
  };
}

/** Stands in for the camera and the library with the browser's file dialog. */
export async function pickImageFiles(maxCount: number): Promise<PickedImage[]> {
  const input = document.createElement('input');
  await new Promise((resolve) => {
    Object.assign(input, {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
      onchange: resolve,
      oncancel: resolve,
    }).click();
  });
  return Promise.all([...(input.files ?? [])].slice(0, maxCount).map(readImageFile));
}

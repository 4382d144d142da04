import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { Coordinates, PickedImage } from '@/adapters/MediaAdapters';
import type { UploadFields } from '@/stores/uploadQueueStore';

type Exif = PickedImage['exif'];

/** The API accepts the years 2000 to 2199. An earlier year means that the camera's clock was unset. */
const DATE_TIME_PATTERN = /^(2[01]\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** Android reports signed degrees, and iOS unsigned ones. `reference` decides where it is present. */
function parseDegrees(degrees: unknown, reference: unknown): number {
  if (typeof degrees !== 'number') return NaN;
  if (!reference) return degrees;
  return reference === 'S' || reference === 'W' ? -Math.abs(degrees) : Math.abs(degrees);
}

function parseCoordinates(exif: Exif): Coordinates | undefined {
  const lat = parseDegrees(exif.GPSLatitude, exif.GPSLatitudeRef);
  const lng = parseDegrees(exif.GPSLongitude, exif.GPSLongitudeRef);
  // Android redacts a position to 0, 0.
  const isRedacted = lat === 0 && lng === 0;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !isRedacted ? { lat, lng } : undefined;
}

function parseTime(exif: Exif): UploadFields {
  const dateTime = String(exif.DateTimeOriginal ?? exif.DateTime);
  const localTime = dateTime.replace(DATE_TIME_PATTERN, '$1-$2-$3T$4');
  if (!DATE_TIME_PATTERN.test(dateTime) || !isValid(parseISO(localTime))) return {};

  const offset = String(exif.OffsetTimeOriginal);
  return OFFSET_PATTERN.test(offset)
    ? { takenAt: localTime + offset }
    : { localTakenAt: localTime.slice(0, 16) };
}

/** Returns the position and the time of a photo, omitting what is missing or malformed. */
export function parseExif(exif: Exif): UploadFields {
  return { ...parseCoordinates(exif), ...parseTime(exif) };
}

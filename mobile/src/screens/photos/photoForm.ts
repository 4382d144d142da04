import { z } from 'zod/v3';
import type { DevicePhoto } from '@/services/uploads/queuePhotos';
import { formatCount } from '@/utils/formatText';
import { getCoordinates } from '@/utils/mapRegion';

export const photoSchema = z.object({
  tripId: z.string().nullable(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

export const newPhotosSchema = photoSchema.extend({
  photos: z
    .array(z.custom<DevicePhoto>())
    .min(1, 'Take a photo, or choose some from your library.'),
});

export type NewPhotosValues = z.infer<typeof newPhotosSchema>;

/** Sets the trip of every photo, and the pin of those that have no location of their own. */
export function applyTripAndPin({ photos, tripId, pin }: NewPhotosValues): DevicePhoto[] {
  return photos.map(({ uri, fields }) => ({ uri, fields: { ...pin, ...fields, tripId } }));
}

export function countUnlocatedPhotos(photos: DevicePhoto[]): number {
  return photos.filter(({ fields }) => !getCoordinates(fields)).length;
}

export function describePinUse(unlocatedCount: number): string {
  const subject = unlocatedCount === 0 ? 'photos' : formatCount(unlocatedCount, 'photo');
  return `For ${subject} with no location. Guests never see your pins.`;
}

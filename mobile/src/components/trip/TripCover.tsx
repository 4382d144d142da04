import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { SCENE_IMAGES } from '@/constants/scenes';
import { useColors } from '@/hooks/useColors';
import { useTrip } from '@/services/tripService';

interface TripCoverProps {
  tripId: string | null;
  size?: 'thumbnail' | 'medium';
  style: ImageStyle;
}

/** The trip's first photo, or its illustration while it has none. */
export function TripCover({ tripId, size = 'medium', style }: TripCoverProps): ReactElement {
  const colors = useColors();
  const trip = useTrip(tripId);
  return (
    <Image
      accessibilityLabel=""
      source={trip && (trip.photos[0]?.[`${size}Url`] ?? SCENE_IMAGES[trip.coverScene])}
      style={[{ backgroundColor: colors.neutralTint }, style]}
    />
  );
}

export function TripThumbnail({
  tripId,
  size,
}: {
  tripId: string | null;
  size: number;
}): ReactElement {
  return (
    <TripCover
      tripId={tripId}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: 12 }}
    />
  );
}

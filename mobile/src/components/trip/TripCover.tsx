import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { SCENE_IMAGES } from '@/constants/scenes';
import { useColors } from '@/hooks/useColors';
import { useTrip } from '@/services/tripService';
import { useImageFailure } from '../photo/useImageFailure';

interface TripCoverProps {
  tripId: string | null;
  size?: 'thumbnail' | 'medium';
  style: ImageStyle;
}

/** The trip's first photo, or its illustration while no photo can be shown. */
export function TripCover({ tripId, size = 'medium', style }: TripCoverProps): ReactElement {
  const colors = useColors();
  const trip = useTrip(tripId);
  const photoUrl = trip?.photos[0]?.[`${size}Url`];
  const { hasFailed, recordFailure } = useImageFailure(photoUrl);
  return (
    <Image
      accessibilityLabel=""
      source={photoUrl && !hasFailed ? photoUrl : trip && SCENE_IMAGES[trip.coverScene]}
      onError={recordFailure}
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

import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { SCENE_IMAGES } from '@/constants/scenes';
import { useColors } from '@/hooks/useColors';
import { useTrip } from '@/services/tripService';

interface TripCoverProps {
  tripId: string | null;
  style: ImageStyle;
}

export function TripCover({ tripId, style }: TripCoverProps): ReactElement {
  const colors = useColors();
  const trip = useTrip(tripId);
  return (
    <Image
      accessibilityLabel=""
      source={trip && SCENE_IMAGES[trip.coverScene]}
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
  return <TripCover tripId={tripId} style={{ width: size, height: size, borderRadius: 12 }} />;
}

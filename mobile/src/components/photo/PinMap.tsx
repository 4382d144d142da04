import { type ReactElement, useState, useTransition } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import type { Coordinates, MapRegion } from '@/adapters/MediaAdapters';
import { fitRegion, formatCoordinates } from '@/utils/mapRegion';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { type DeviceProblem, DeviceProblemBanner } from './DeviceProblemBanner';
import { MapControls } from './MapControls';
import { useMapRegion } from './useMapRegion';

const PIN_SIZE = 44;

export interface PinChoice {
  value: Coordinates | null;
  /** Receives null when the pin is removed. */
  onConfirm: (pin: Coordinates | null) => void;
}

/** The pin stays in the center, and the map moves under it. */
export function PinMap({
  initialRegion,
  value,
  onConfirm,
}: PinChoice & { initialRegion: MapRegion }): ReactElement {
  const { MapView, getPosition } = useAdapters();
  const map = useMapRegion(initialRegion);
  const [problem, setProblem] = useState<DeviceProblem | null>(null);
  const [isLocating, startLocating] = useTransition();
  const pin = { lat: map.region.lat, lng: map.region.lng };

  async function moveToPosition(): Promise<void> {
    const position = await getPosition();
    if (position === 'denied') return setProblem('locationDenied');
    if (position === 'unavailable') return setProblem('locationUnavailable');
    setProblem(null);
    map.moveToRegion(fitRegion([position]));
  }

  return (
    <>
      <View className="-mx-4 flex-1 overflow-hidden">
        <MapView
          {...map.mapProps}
          onPress={(coordinates) => map.moveToRegion({ ...map.region, ...coordinates })}
        />
        <View
          className="absolute inset-0 items-center justify-center"
          style={{ pointerEvents: 'none', paddingBottom: PIN_SIZE }}
        >
          <Icon name="location" size={PIN_SIZE} color="dangerFill" />
        </View>
        <MapControls map={map}>
          <IconButton
            isPlain
            icon="navigate"
            label="Go to my location"
            color="link"
            isDisabled={isLocating}
            onPress={() => startLocating(moveToPosition)}
          />
        </MapControls>
      </View>
      {problem && <DeviceProblemBanner problem={problem} />}
      <View>
        <Text variant="row">{formatCoordinates(pin)}</Text>
        <Text variant="caption" color="textMuted">
          Move the map until the pin is on your spot
        </Text>
      </View>
      <View className="flex-row gap-3 pb-4">
        {value && <Button label="Remove" variant="dangerTonal" onPress={() => onConfirm(null)} />}
        <Button label="Use this spot" className="flex-1" onPress={() => onConfirm(pin)} />
      </View>
    </>
  );
}

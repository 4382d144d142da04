import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/tokens';
import { scaleRegion } from '@/utils/mapRegion';
import { IconButton } from '../IconButton';
import type { MapRegionState } from './useMapRegion';

/** Floats over a map. `children` are further buttons, under the zoom buttons. */
export function MapControls({
  map: { region, moveToRegion },
  children,
}: PropsWithChildren<{ map: MapRegionState }>): ReactElement {
  return (
    <View
      style={SHADOWS.toast}
      className="absolute right-3 top-3 rounded-card border border-border bg-surface"
    >
      <IconButton
        isPlain
        icon="add"
        label="Zoom in"
        onPress={() => moveToRegion(scaleRegion(region, 0.5))}
      />
      <IconButton
        isPlain
        icon="remove"
        label="Zoom out"
        onPress={() => moveToRegion(scaleRegion(region, 2))}
      />
      <View className="mx-2 h-px bg-border" />
      {children}
    </View>
  );
}

import { useState } from 'react';
import type { MapRegion, MapViewProps } from '@/adapters/MediaAdapters';

export interface MapRegionState {
  /** What the map shows now. */
  region: MapRegion;
  moveToRegion: (region: MapRegion) => void;
  mapProps: Pick<MapViewProps, 'targetRegion' | 'onRegionChange'>;
}

export function useMapRegion(initialRegion: MapRegion): MapRegionState {
  const [targetRegion, setTargetRegion] = useState(initialRegion);
  const [region, setRegion] = useState(initialRegion);
  return {
    region,
    moveToRegion: (nextRegion): void => {
      setTargetRegion(nextRegion);
      setRegion(nextRegion);
    },
    mapProps: { targetRegion, onRegionChange: setRegion },
  };
}

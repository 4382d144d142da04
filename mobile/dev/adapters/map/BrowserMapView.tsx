import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapRegion, MapViewProps } from '@/adapters/MediaAdapters';
import { scaleRegion } from '@/utils/mapRegion';
import { CoastChart } from './CoastChart';
import { createProjection, type Size } from './projection';

const SURFACE_STYLE = {
  position: 'absolute',
  inset: 0,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
} as const;

/** Stands in for react-native-maps with a chart that needs no tile server. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      // A covered screen has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <InteractiveChart {...props} size={size} />}
    </View>
  );
}

function InteractiveChart({
  targetRegion,
  markers = [],
  onRegionChange,
  onPress,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const [gesture, setGesture] = useState({ targetRegion, region: targetRegion });
  const hasDraggedRef = useRef(false);
  const region = gesture.targetRegion === targetRegion ? gesture.region : targetRegion;
  const projection = createProjection(region, size);
  const { visibleRegion, toCoordinates, toPoint } = projection;

  function changeRegion(nextRegion: MapRegion): void {
    setGesture({ targetRegion, region: nextRegion });
  }

  const { lat, lng, latSpan, lngSpan } = visibleRegion;
  useEffect(
    () => onRegionChange({ lat, lng, latSpan, lngSpan }),
    [lat, lng, latSpan, lngSpan, targetRegion, onRegionChange],
  );

  return (
    <>
      <div
        style={SURFACE_STYLE}
        onPointerDown={({ currentTarget, pointerId }) => {
          hasDraggedRef.current = false;
          currentTarget.setPointerCapture(pointerId);
        }}
        onPointerMove={({ buttons, movementX, movementY }) => {
          if (buttons === 0) return;
          hasDraggedRef.current = true;
          const center = { x: size.width / 2 - movementX, y: size.height / 2 - movementY };
          changeRegion({ ...visibleRegion, ...toCoordinates(center) });
        }}
        onClick={({ nativeEvent: { offsetX, offsetY } }) => {
          if (!hasDraggedRef.current) onPress?.(toCoordinates({ x: offsetX, y: offsetY }));
        }}
        onWheel={({ deltaY }) => changeRegion(scaleRegion(visibleRegion, 1.002 ** deltaY))}
      >
        <CoastChart projection={projection} />
      </div>
      {markers.map((marker) => {
        const { x, y } = toPoint(marker);
        return (
          <Pressable
            key={marker.key}
            role="button"
            aria-label={marker.label}
            onPress={marker.onPress}
            style={{ position: 'absolute', left: x, top: y, transform: 'translate(-50%, -50%)' }}
          >
            {marker.content}
          </Pressable>
        );
      })}
    </>
  );
}

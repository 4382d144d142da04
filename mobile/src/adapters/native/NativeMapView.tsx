import { type ReactElement, useEffect, useRef, useState } from 'react';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { MapRegion, MapViewProps } from '../MediaAdapters';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  // Android reports a negative longitudeDelta for a region that crosses the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan };
}

export function NativeMapView({
  targetRegion,
  markers = [],
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(targetRegion);
  useEffect(() => {
    // Google Maps throws when it animates to a region before its first layout.
    if (targetRegion === initialRegion) return;
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion), 250);
  }, [targetRegion, initialRegion]);

  return (
    <MapView
      ref={mapRef}
      style={{ flex: 1 }}
      initialRegion={toNativeRegion(initialRegion)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChange(toMapRegion(region))}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTER_ANCHOR}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

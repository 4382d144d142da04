import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import type { MapMarker } from '@/adapters/MediaAdapters';
import { IconButton } from '@/components/IconButton';
import { MapControls } from '@/components/photo/MapControls';
import { useMapRegion } from '@/components/photo/useMapRegion';
import type { Photo, PhotoPin } from '@/services/photoService';
import { formatCount } from '@/utils/formatText';
import { fitRegion, formatCoordinates } from '@/utils/mapRegion';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { ClusterMarker } from './ClusterMarker';
import { indexPins, listClusters, type PinCluster } from './clusterPins';
import { SpotSheet } from './SpotSheet';

/** A tap on a cluster zooms in until it splits. A tap on a single spot opens its sheet. */
export function ClusterMap({ pins }: { pins: PhotoPin[] }): ReactElement {
  const { MapView } = useAdapters();
  const { width } = useWindowDimensions();
  const map = useMapRegion(fitRegion(pins));
  const pinIndex = useMemo(() => indexPins(pins), [pins]);
  const [openSpot, setOpenSpot] = useState<PinCluster | null>(null);
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);

  function createMarker(cluster: PinCluster): MapMarker {
    const { lat, lng, expansionRegion } = cluster;
    return {
      key: `${cluster.pins[0].id}:${cluster.pins.length}`,
      lat,
      lng,
      label: `${formatCount(cluster.pins.length, 'photo')} at ${formatCoordinates(cluster)}`,
      content: <ClusterMarker pins={cluster.pins} />,
      onPress: () => (expansionRegion ? map.moveToRegion(expansionRegion) : setOpenSpot(cluster)),
    };
  }

  return (
    <>
      <MapView
        {...map.mapProps}
        markers={listClusters(pinIndex, map.region, width).map(createMarker)}
      />
      <MapControls map={map}>
        <IconButton
          isPlain
          icon="scan"
          label="Show all pins"
          color="link"
          onPress={() => map.moveToRegion(fitRegion(pins))}
        />
      </MapControls>
      {openSpot && (
        <SpotSheet spot={openSpot} onOpenPhoto={setOpenPhoto} onClose={() => setOpenSpot(null)} />
      )}
      {openPhoto && (
        <PhotoViewer
          photos={[openPhoto]}
          initialPhoto={openPhoto}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </>
  );
}

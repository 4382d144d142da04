import Supercluster from 'supercluster';
import type { Coordinates, MapRegion } from '@/adapters/MediaAdapters';
import type { PhotoPin } from '@/services/photoService';

const TILE_SIZE = 256;
/** In points, a little more than a marker's diameter. */
const CLUSTER_RADIUS = 64;
/** Pins that share a cluster at this zoom, about 70 meters, are one spot. */
const MAX_ZOOM = 17;

type PinIndex = Supercluster<{ pin: PhotoPin }>;

export interface PinCluster extends Coordinates {
  pins: [PhotoPin, ...PhotoPin[]];
  /** The region in which the cluster splits, or null if it is one spot. */
  expansionRegion: MapRegion | null;
}

export function indexPins(pins: PhotoPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Lists the clusters in and around `region`, on a map that is `mapWidth` points wide. */
export function listClusters(index: PinIndex, region: MapRegion, mapWidth: number): PinCluster[] {
  const { latSpan, lngSpan } = region;
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * lngSpan));

  function getExpansionRegion(clusterId: number, center: Coordinates): MapRegion | null {
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    if (expansionZoom > MAX_ZOOM) return null;
    const scale = 2 ** (zoom - expansionZoom);
    return { ...center, latSpan: latSpan * scale, lngSpan: lngSpan * scale };
  }

  const features = index.getClusters(
    [region.lng - lngSpan, region.lat - latSpan, region.lng + lngSpan, region.lat + latSpan],
    Math.min(Math.round(zoom), MAX_ZOOM),
  );
  return features.map(({ properties, geometry }): PinCluster => {
    const [lng, lat] = geometry.coordinates as [number, number];
    if (!('cluster_id' in properties)) {
      return { lat, lng, pins: [properties.pin], expansionRegion: null };
    }
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return {
      lat,
      lng,
      pins: leaves.map((leaf) => leaf.properties.pin) as PinCluster['pins'],
      expansionRegion: getExpansionRegion(properties.cluster_id, { lat, lng }),
    };
  });
}

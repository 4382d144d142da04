import type { Coordinates, MapRegion } from '@/adapters/MediaAdapters';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  /** The requested region, widened to the shape of the view. */
  visibleRegion: MapRegion;
  toPoint: (coordinates: Coordinates) => Point;
  toCoordinates: (point: Point) => Coordinates;
}

/** The length of a degree of longitude, relative to one of latitude, in southwest Florida. */
const LNG_SCALE = 0.9;

/** An equirectangular projection that fits `region` into a view of `size`. */
export function createProjection(region: MapRegion, { width, height }: Size): Projection {
  const pixelsPerLat = Math.min(height / region.latSpan, width / (region.lngSpan * LNG_SCALE));
  const pixelsPerLng = pixelsPerLat * LNG_SCALE;
  return {
    visibleRegion: { ...region, latSpan: height / pixelsPerLat, lngSpan: width / pixelsPerLng },
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * pixelsPerLng,
      y: height / 2 - (lat - region.lat) * pixelsPerLat,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: clampDegrees(region.lat - (y - height / 2) / pixelsPerLat, 85),
      lng: clampDegrees(region.lng + (x - width / 2) / pixelsPerLng, 180),
    }),
  };
}

function clampDegrees(degrees: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, degrees));
}

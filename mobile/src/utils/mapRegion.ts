import type { Coordinates, MapRegion } from '@/adapters/MediaAdapters';

const NORTH_AMERICA: MapRegion = { lat: 35, lng: -92, latSpan: 40, lngSpan: 50 };
/** About two kilometers. */
const MIN_FITTED_SPAN = 0.02;
/** Keeps the outermost markers clear of the map's edges and controls. */
const FIT_MARGIN_FACTOR = 1.6;
const MIN_SPAN = 0.0005;
const MAX_SPAN = 120;

function fitAxis(degrees: number[]): { center: number; span: number } {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  const span = Math.max((maximum - minimum) * FIT_MARGIN_FACTOR, MIN_FITTED_SPAN);
  return { center: (minimum + maximum) / 2, span };
}

/** Returns a region that shows all of `points`. */
export function fitRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) return NORTH_AMERICA;
  const latAxis = fitAxis(points.map(({ lat }) => lat));
  const lngAxis = fitAxis(points.map(({ lng }) => lng));
  return {
    lat: latAxis.center,
    lng: lngAxis.center,
    latSpan: Math.min(latAxis.span, 180 - 2 * Math.abs(latAxis.center)),
    lngSpan: Math.min(lngAxis.span, 360),
  };
}

/** A `factor` below 1 zooms in. At either zoom limit, `region` is returned unchanged. */
export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  const latSpan = region.latSpan * factor;
  const lngSpan = region.lngSpan * factor;
  const isAtLimit = factor < 1 ? lngSpan < MIN_SPAN : Math.max(latSpan, lngSpan) > MAX_SPAN;
  return isAtLimit ? region : { ...region, latSpan, lngSpan };
}

/** `26.6250° N, 82.1875° W` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latText}, ${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
}

export function getCoordinates({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

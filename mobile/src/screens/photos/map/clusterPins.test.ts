import { indexPins, listClusters } from './clusterPins';

const MAP_WIDTH = 390;
const REGION = { lat: 26.6, lng: -82.2, latSpan: 0.6, lngSpan: 0.3 };

function createIndex(...longitudes: number[]) {
  return indexPins(
    longitudes.map((lng, index) => ({ id: String(index), lat: 26.6, lng, thumbnailUrl: '' })),
  );
}

function listPinCounts(index: ReturnType<typeof indexPins>, region = REGION) {
  return listClusters(index, region, MAP_WIDTH).map(({ pins }) => pins.length);
}

it('merges pins whose markers would overlap', () => {
  expect(listPinCounts(createIndex(-82.2, -82.21, -82.1))).toEqual([2, 1]);
});

it('omits pins far outside the region', () => {
  expect(listPinCounts(createIndex(-82.2, -80))).toEqual([1]);
});

it('splits a cluster in its expansionRegion', () => {
  const index = createIndex(-82.2, -82.21);
  const [cluster] = listClusters(index, REGION, MAP_WIDTH);

  expect(listPinCounts(index, cluster?.expansionRegion ?? REGION)).toEqual([1, 1]);
});

it.each([0.3, 0.0001])('keeps identical positions as one spot at a span of %f', (span) => {
  const region = { ...REGION, latSpan: span, lngSpan: span };

  expect(listClusters(createIndex(-82.2, -82.2), region, MAP_WIDTH)).toMatchObject([
    { pins: [{ id: '0' }, { id: '1' }], expansionRegion: null },
  ]);
});

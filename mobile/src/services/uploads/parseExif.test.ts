import { parseExif } from './parseExif';

it.each([
  ['unsigned iOS degrees', 33.5, 'S', 70.25, 'W', { lat: -33.5, lng: -70.25 }],
  ['signed Android degrees', -33.5, 'S', -70.25, 'W', { lat: -33.5, lng: -70.25 }],
  ['signed degrees without references', -33.5, '', 151.25, undefined, { lat: -33.5, lng: 151.25 }],
  ['a position on the equator', 0, 'N', 32.5, 'E', { lat: 0, lng: 32.5 }],
  ['a redacted position', 0, '', 0, '', {}],
  ['a latitude alone', 26.5, 'N', undefined, undefined, {}],
  ['a latitude out of range', 91, 'N', 10, 'E', {}],
  ['NaN', NaN, 'N', NaN, 'E', {}],
])('parses %s', (_name, GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef, expected) => {
  expect(parseExif({ GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef })).toEqual(
    expected,
  );
});

it.each([
  ['2026:06:10 07:15:30', '-04:00', { takenAt: '2026-06-10T07:15:30-04:00' }],
  ['2026:06:10 07:15:30', undefined, { localTakenAt: '2026-06-10T07:15' }],
  ['2026:06:10 07:15:30', '   :  ', { localTakenAt: '2026-06-10T07:15' }],
  ['0000:00:00 00:00:00', undefined, {}],
  ['1970:01:01 00:00:00', undefined, {}],
  ['2026:02:30 07:15:30', undefined, {}],
])('parses the time %s with offset %s', (DateTimeOriginal, OffsetTimeOriginal, expected) => {
  expect(parseExif({ DateTimeOriginal, OffsetTimeOriginal })).toEqual(expected);
});

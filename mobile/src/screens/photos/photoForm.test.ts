import { applyTripAndPin } from './photoForm';

it.each([
  ['keeps the position of a located photo', { lat: 1, lng: 2 }, { lat: 1, lng: 2 }],
  ['applies the pin to a photo without a position', {}, { lat: 26.5, lng: -82.1 }],
])('%s', (_name, fields, expectedPosition) => {
  const photos = applyTripAndPin({
    photos: [{ uri: 'photo.jpg', fields }],
    tripId: 'trip',
    pin: { lat: 26.5, lng: -82.1 },
  });

  expect(photos).toEqual([{ uri: 'photo.jpg', fields: { ...expectedPosition, tripId: 'trip' } }]);
});

import { describe, expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import {
  buildTripRequest,
  createBookingFixture,
  createBusinessFixture,
  createTripFixture,
} from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

it('lists a price for each party size up to the capacity', async () => {
  const trip = await createTripFixture(await createOwnerFixture(app), { capacity: 3 });

  expect(trip.pricesByPartySize).toEqual([
    { partySize: 1, totalPrice: 40_000, depositDue: 10_000 },
    { partySize: 2, totalPrice: 40_000, depositDue: 10_000 },
    { partySize: 3, totalPrice: 45_000, depositDue: 11_250 },
  ]);
});

it('removes blank and repeated species', async () => {
  const species = [' Redfish ', 'redfish', '', 'Sea  Trout'];

  const trip = await createTripFixture(await createOwnerFixture(app), { species });

  expect(trip.species).toEqual(['Redfish', 'Sea Trout']);
});

it('sorts departureTimes and removes repeats', async () => {
  const departureTimes = ['13:00', '07:00', '13:00'];

  const trip = await createTripFixture(await createOwnerFixture(app), { departureTimes });

  expect(trip.departureTimes).toEqual(['07:00', '13:00']);
});

it.each([
  { durationHours: 0.25 },
  { durationHours: 24.5 },
  { capacity: 0 },
  { capacity: 101 },
  { basePrice: -1 },
  { basePrice: 10.5 },
  { depositPct: 101 },
  { departureTimes: ['7am'] },
  { title: null },
])('returns 400 for %o', async (overrides) => {
  const owner = await createOwnerFixture(app);

  const response = await owner.api.post('/trips', buildTripRequest(overrides));

  expect(response.status).toBe(400);
});

it('changes only the fields of an update', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const response = await owner.api.patch(`/trips/${trip.id}`, { title: 'Morning Flats' });

  expect(response.body).toEqual({ ...trip, title: 'Morning Flats' });
});

it('returns 400 when an update sets a required field to null', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  const response = await owner.api.patch(`/trips/${trip.id}`, { capacity: null });

  expect(response.status).toBe(400);
});

it('deletes a trip without bookings', async () => {
  const { owner, trip } = await createBusinessFixture(app);

  await owner.api.delete(`/trips/${trip.id}`);

  expect((await owner.api.get('/trips')).body).toEqual([]);
});

it('deactivates a trip with bookings instead of deleting it', async () => {
  const { owner, trip } = await createBusinessFixture(app);
  await createBookingFixture(owner, trip);

  await owner.api.delete(`/trips/${trip.id}`);

  expect((await owner.api.get('/trips')).body).toMatchObject([{ active: false }]);
});

describe('photos', () => {
  async function createTripWithPhotos() {
    const owner = await createOwnerFixture(app);
    const first = await createPhotoFixture(owner);
    const cover = await createPhotoFixture(owner);
    const trip = await createTripFixture(owner, {
      photoIds: [first.id, cover.id],
      coverPhotoId: cover.id,
    });
    return { owner, trip, first, cover };
  }

  it('lists the cover first', async () => {
    const { trip, first, cover } = await createTripWithPhotos();

    expect(trip.photos).toMatchObject([{ url: cover.url }, { url: first.url }]);
  });

  it('falls back to the next photo when the cover is deleted', async () => {
    const { owner, trip, first, cover } = await createTripWithPhotos();

    await owner.api.delete(`/photos/${cover.id}`);

    expect((await owner.api.get(`/trips/${trip.id}`)).body.photos).toMatchObject([
      { id: first.id },
    ]);
  });

  it('links an unlinked photo to the trip', async () => {
    const { owner, trip, first } = await createTripWithPhotos();

    expect((await owner.api.get(`/photos/${first.id}`)).body.tripId).toBe(trip.id);
  });

  it('keeps the link of a photo that a second trip shows', async () => {
    const { owner, trip, first } = await createTripWithPhotos();

    await createTripFixture(owner, { photoIds: [first.id] });

    expect((await owner.api.get(`/photos/${first.id}`)).body.tripId).toBe(trip.id);
  });

  it('does not publish a photo that is only linked to the trip', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    await createPhotoFixture(owner, { tripId: trip.id });

    expect((await owner.api.get(`/trips/${trip.id}`)).body.photos).toEqual([]);
  });

  it('keeps the photos of a deleted trip', async () => {
    const { owner, trip, cover } = await createTripWithPhotos();

    await owner.api.delete(`/trips/${trip.id}`);

    expect((await owner.api.get(`/photos/${cover.id}`)).body.tripId).toBeNull();
  });

  it('returns 404 for the photo of another business', async () => {
    const { cover } = await createTripWithPhotos();
    const { owner, trip } = await createBusinessFixture(app);

    const response = await owner.api.patch(`/trips/${trip.id}`, { coverPhotoId: cover.id });

    expect(response.status).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import { createBusinessFixture } from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import { createDraftFixture, createPublishedReportFixture } from '../support/report-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const PIN = { lat: 26.625, lng: -82.1875 };

async function listPhotoIds(member: MemberFixture, query: object = {}) {
  const { body } = await member.api.get('/photos', query).expect(200);
  return body.items.map((photo: { id: string }) => photo.id);
}

describe('list', () => {
  it('pages from the most recently taken photo', async () => {
    const owner = await createOwnerFixture(app);
    const newer = await createPhotoFixture(owner, { localTakenAt: '2026-06-11T08:00' });
    const older = await createPhotoFixture(owner, { localTakenAt: '2026-06-10T08:00' });

    const { body: firstPage } = await owner.api.get('/photos', { limit: 1 });

    expect(firstPage.items).toEqual([newer]);
    expect(await listPhotoIds(owner, { cursor: firstPage.nextCursor })).toEqual([older.id]);
  });

  it('filters by trip', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const linked = await createPhotoFixture(owner, { tripId: trip.id });
    await createPhotoFixture(owner);

    expect(await listPhotoIds(owner, { tripId: trip.id })).toEqual([linked.id]);
  });

  it.each([
    ['2026-06-09T23:59', 0],
    ['2026-06-10T00:00', 1],
    ['2026-06-10T23:59', 1],
    ['2026-06-11T00:00', 0],
  ])(
    'filters by local date: a photo from %s matches 2026-06-10 %i times',
    async (localTakenAt, count) => {
      const owner = await createOwnerFixture(app);
      await createPhotoFixture(owner, { localTakenAt });

      const photoIds = await listPhotoIds(owner, {
        startDate: '2026-06-10',
        endDate: '2026-06-10',
      });

      expect(photoIds).toHaveLength(count);
    },
  );

  it.each([{ startDate: '2026-06-10' }, { startDate: '2026-01-01', endDate: '2026-12-31' }])(
    'returns 400 for %o',
    async (query) => {
      const owner = await createOwnerFixture(app);

      expect((await owner.api.get('/photos', query)).status).toBe(400);
    },
  );

  it('counts photos by local month', async () => {
    const owner = await createOwnerFixture(app);
    for (const localTakenAt of ['2026-05-01T08:00', '2026-05-31T23:00', '2026-06-01T00:00']) {
      await createPhotoFixture(owner, { localTakenAt });
    }

    expect((await owner.api.get('/photos/months')).body).toEqual([
      { month: '2026-06', photoCount: 1 },
      { month: '2026-05', photoCount: 2 },
    ]);
  });
});

describe('map', () => {
  it('has a pin for each matching photo with a location', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id, thumbnailUrl } = await createPhotoFixture(owner, { tripId: trip.id, ...PIN });
    await createPhotoFixture(owner, { tripId: trip.id });
    await createPhotoFixture(owner, PIN);

    const response = await owner.api.get('/photos/map', { tripId: trip.id });

    expect(response.body).toEqual({ pins: [{ id, thumbnailUrl, ...PIN }], photoCount: 2 });
  });
});

describe('update', () => {
  it('keeps the pin when the trip changes', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const photo = await createPhotoFixture(owner, PIN);

    const response = await owner.api.patch(`/photos/${photo.id}`, { tripId: trip.id });

    expect(response.body).toEqual({ ...photo, tripId: trip.id });
  });

  it('keeps the trip when the pin is cleared', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const photo = await createPhotoFixture(owner, { tripId: trip.id, ...PIN });

    const response = await owner.api.patch(`/photos/${photo.id}`, { lat: null, lng: null });

    expect(response.body).toEqual({ ...photo, lat: null, lng: null });
  });

  it.each([{ lat: null }, { lng: 10 }, { lat: 10, lng: null }])(
    'returns 400 for %o',
    async (changes) => {
      const owner = await createOwnerFixture(app);
      const photo = await createPhotoFixture(owner, PIN);

      expect((await owner.api.patch(`/photos/${photo.id}`, changes)).status).toBe(400);
    },
  );
});

describe('usage', () => {
  it('lists the website sections, trips and reports that show the photo', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id } = await createPhotoFixture(owner);
    await owner.api.patch('/site-page', { heroPhotoId: id, galleryPhotoIds: [id] });
    await owner.api.patch(`/trips/${trip.id}`, { photoIds: [id] });
    await createDraftFixture(owner, { photoIds: [id] });
    await createPublishedReportFixture(owner, { photoIds: [id] });

    expect((await owner.api.get(`/photos/${id}/usage`)).body).toEqual({
      isHero: true,
      inGallery: true,
      tripTitles: ['Half-Day Inshore'],
      reportTitles: ['Tailing reds'],
      draftCount: 1,
    });
  });

  it('is empty for a photo that is only linked to a trip', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id } = await createPhotoFixture(owner, { tripId: trip.id });

    expect((await owner.api.get(`/photos/${id}/usage`)).body).toEqual({
      isHero: false,
      inGallery: false,
      tripTitles: [],
      reportTitles: [],
      draftCount: 0,
    });
  });
});

describe.each(['guide', 'mate'] as const)('access of a %s', (role) => {
  async function createTeamPhotos() {
    const owner = await createOwnerFixture(app);
    const member = await createMemberFixture(app, owner, role);
    const ownerPhoto = await createPhotoFixture(owner, PIN);
    return { owner, member, ownerPhoto, memberPhoto: await createPhotoFixture(member) };
  }

  it('lists only their own photos', async () => {
    const { member, memberPhoto } = await createTeamPhotos();

    expect(await listPhotoIds(member)).toEqual([memberPhoto.id]);
  });

  it("omits the owner's photo from the map and its count", async () => {
    const { member } = await createTeamPhotos();

    expect((await member.api.get('/photos/map')).body).toEqual({ pins: [], photoCount: 1 });
  });

  it.each(['get', 'patch', 'delete'] as const)(
    "returns 404 to %s the owner's photo",
    async (method) => {
      const { member, ownerPhoto } = await createTeamPhotos();

      expect((await member.api[method](`/photos/${ownerPhoto.id}`, {})).status).toBe(404);
    },
  );

  it("returns the image of the owner's photo without its coordinates", async () => {
    const { member, ownerPhoto } = await createTeamPhotos();

    const { body } = await member.api.get(`/photos/${ownerPhoto.id}/image`);

    expect(Object.keys(body)).toEqual([
      'id',
      'width',
      'height',
      'url',
      'mediumUrl',
      'thumbnailUrl',
    ]);
  });

  it('lets the owner delete their photo', async () => {
    const { owner, memberPhoto } = await createTeamPhotos();

    expect((await owner.api.delete(`/photos/${memberPhoto.id}`)).status).toBe(204);
  });
});

it.each(['', '/image', '/usage'])(
  'returns 404 for /photos/:id%s of another business',
  async (path) => {
    const photo = await createPhotoFixture(await createOwnerFixture(app));
    const otherOwner = await createOwnerFixture(app);

    expect((await otherOwner.api.get(`/photos/${photo.id}${path}`)).status).toBe(404);
  },
);

import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import { createBusinessFixture } from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import { getPage, listMatches } from '../support/site-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function getPageHtml(path: string) {
  return (await getPage(app, path).expect(200)).text;
}

/** Returns the ids of the photo tiles on a page of the owner's website, in order. */
async function listTileIds({ business }: MemberFixture, path = '/gallery') {
  const html = await getPageHtml(`/guides/${business.slug}${path}`);
  return listMatches(html, / id="photo-([^"]+)"/g);
}

async function createGalleryFixture(photoCount = 3) {
  const owner = await createOwnerFixture(app);
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createPhotoFixture(owner)),
  );
  const photoIds: string[] = photos.map((photo) => photo.id);
  await owner.api.patch('/site-page', { galleryPhotoIds: photoIds }).expect(200);
  return { owner, photoIds };
}

describe('home page', () => {
  it('is empty, with a default headline, for a new business', async () => {
    const owner = await createOwnerFixture(app);

    expect((await owner.api.get('/site-page')).body).toMatchObject({
      heroPhotoId: null,
      headline: '',
      about: '',
      galleryPhotos: [],
      defaultHeadline: 'Go fishing with Pine Island Charters',
    });
  });

  it('changes only the fields of an update', async () => {
    const { owner, photoIds } = await createGalleryFixture(1);
    await owner.api.patch('/site-page', { heroPhotoId: photoIds[0], about: 'Since 2009' });

    const response = await owner.api.patch('/site-page', { headline: ' Fish  the flats ' });

    expect(response.body).toMatchObject({
      heroPhotoId: photoIds[0],
      headline: 'Fish the flats',
      about: 'Since 2009',
      galleryPhotos: [{ id: photoIds[0] }],
    });
  });

  it('shows the headline as text', async () => {
    const owner = await createOwnerFixture(app);

    await owner.api.patch('/site-page', { headline: '<b>Reds & snook' });

    expect(await getPageHtml(`/guides/${owner.business.slug}`)).toContain('&lt;b>Reds &amp; snook');
  });

  it('clears heroPhotoId when the photo is deleted', async () => {
    const owner = await createOwnerFixture(app);
    const { id } = await createPhotoFixture(owner);
    await owner.api.patch('/site-page', { heroPhotoId: id }).expect(200);

    await owner.api.delete(`/photos/${id}`);

    expect((await owner.api.get('/site-page')).body.heroPhotoId).toBeNull();
  });

  it('shows the first five photos of the gallery', async () => {
    const { owner, photoIds } = await createGalleryFixture(6);

    expect(await listTileIds(owner, '')).toEqual(photoIds.slice(0, 5));
  });

  it.each([{ headline: 'x'.repeat(101) }, { about: null }, { galleryPhotoIds: ['first'] }])(
    'returns 400 for %o',
    async (changes) => {
      const owner = await createOwnerFixture(app);

      expect((await owner.api.patch('/site-page', changes)).status).toBe(400);
    },
  );
});

describe('gallery', () => {
  it('shows the photos in the saved order', async () => {
    const { owner, photoIds } = await createGalleryFixture();

    await owner.api.patch('/site-page', { galleryPhotoIds: photoIds.toReversed() });

    expect(await listTileIds(owner)).toEqual(photoIds.toReversed());
  });

  it('keeps a removed photo in the library', async () => {
    const { owner, photoIds } = await createGalleryFixture(1);

    await owner.api.patch('/site-page', { galleryPhotoIds: [] });

    expect((await owner.api.get(`/photos/${photoIds[0]}`)).body).toMatchObject({
      inGallery: false,
      galleryOrder: null,
    });
  });

  it('drops a deleted photo', async () => {
    const { owner, photoIds } = await createGalleryFixture();

    await owner.api.delete(`/photos/${photoIds[0]}`);

    expect(await listTileIds(owner)).toEqual(photoIds.slice(1));
  });

  it('shows an empty state while no uploaded photo is in it', async () => {
    const owner = await createOwnerFixture(app);
    await createPhotoFixture(owner);

    expect(await getPageHtml(`/guides/${owner.business.slug}/gallery`)).toContain('No photos yet');
  });
});

describe('access', () => {
  it.each([
    ['get', false, 403],
    ['patch', false, 403],
    ['get', true, 200],
    ['patch', true, 200],
  ] as const)(
    'answers %s by a mate with canEditWebsite %s with %i',
    async (method, canEditWebsite, status) => {
      const owner = await createOwnerFixture(app);
      const mate = await createMemberFixture(app, owner, 'mate', { canEditWebsite });

      expect((await mate.api[method]('/site-page', {})).status).toBe(status);
    },
  );

  it.each([
    ['heroPhotoId', (id: string) => id],
    ['galleryPhotoIds', (id: string) => [id]],
  ])('returns 404 when %s names the photo of another business', async (field, buildValue) => {
    const { id } = await createPhotoFixture(await createOwnerFixture(app));
    const owner = await createOwnerFixture(app);

    expect((await owner.api.patch('/site-page', { [field]: buildValue(id) })).status).toBe(404);
  });
});

it.each(['', '/gallery', '/trips/:tripId'])(
  'shows a pinned photo on /guides/:slug%s without its coordinates',
  async (path) => {
    const { owner, trip } = await createBusinessFixture(app);
    const { id, storagePath } = await createPhotoFixture(owner, { lat: 26.62571, lng: -82.18753 });
    await owner.api.patch('/site-page', { heroPhotoId: id, galleryPhotoIds: [id] });
    await owner.api.patch(`/trips/${trip.id}`, { coverPhotoId: id });

    const html = await getPageHtml(
      `/guides/${owner.business.slug}${path.replace(':tripId', trip.id)}`,
    );

    expect(html).toContain(storagePath);
    expect(html).not.toMatch(/26\.625|82\.187/);
  },
);

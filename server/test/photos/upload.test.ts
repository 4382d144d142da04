import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createOwnerFixture } from '../support/account-fixtures.js';
import { createBusinessFixture } from '../support/booking-fixtures.js';
import {
  createGpsJpeg,
  createImage,
  createPhotoFixture,
  postPhoto,
} from '../support/photo-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();
const owner = await createOwnerFixture(app);

function getMedia(url: string) {
  return supertest(app.url).get(new URL(url).pathname);
}

async function readMetadata(url: string) {
  return sharp((await getMedia(url).expect(200)).body).metadata();
}

async function listPhotoDirectories(businessId: string) {
  await app.waitForJobs();
  return readdir(join(app.config.mediaDirectory, businessId));
}

describe('stored files', () => {
  it.each([
    ['url', 2048, 1536],
    ['mediumUrl', 1200, 900],
    ['thumbnailUrl', 560, 420],
  ])('serves %s of a 4000 by 3000 upload at %i by %i', async (field, width, height) => {
    const { body: photo } = await postPhoto(owner, await createImage(4000, 3000).jpeg().toBuffer());

    expect(await readMetadata(photo[field])).toMatchObject({ format: 'jpeg', width, height });
  });

  it('does not enlarge a small photo', async () => {
    expect(await createPhotoFixture(owner)).toMatchObject({ width: 64, height: 48 });
  });

  it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const { body: photo } = await postPhoto(owner, await createImage().toFormat(format).toBuffer());

    expect((await readMetadata(photo.url)).format).toBe('jpeg');
  });

  it('applies the EXIF orientation', async () => {
    const upload = await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect((await postPhoto(owner, upload)).body).toMatchObject({ width: 48, height: 64 });
  });

  it.each(['url', 'mediumUrl', 'thumbnailUrl'])('removes EXIF and XMP from %s', async (field) => {
    const upload = await sharp(await createGpsJpeg())
      .keepExif()
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">26.625</x:xmpmeta>')
      .toBuffer();
    const listBlocks = (metadata: object) => ['exif', 'xmp'].filter((name) => name in metadata);

    const { body: photo } = await postPhoto(owner, upload);

    expect(listBlocks(await sharp(upload).metadata())).toEqual(['exif', 'xmp']);
    expect(listBlocks(await readMetadata(photo[field]))).toEqual([]);
  });

  it('lets clients cache a file for a year', async () => {
    const photo = await createPhotoFixture(owner);

    const { headers } = await getMedia(photo.thumbnailUrl);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('stores a photo under a random 256-bit token', async () => {
    const photo = await createPhotoFixture(owner);

    expect(photo.storagePath).toMatch(new RegExp(`^${owner.business.id}/[\\w-]{43}$`));
  });

  it('returns 404 for the directory of a business', async () => {
    await createPhotoFixture(owner);

    expect((await supertest(app.url).get(`/media/${owner.business.id}/`)).status).toBe(404);
  });

  it('removes the files of a deleted photo', async () => {
    const newOwner = await createOwnerFixture(app);
    const photo = await createPhotoFixture(newOwner);

    await newOwner.api.delete(`/photos/${photo.id}`).expect(204);

    expect(await listPhotoDirectories(newOwner.business.id)).toEqual([]);
  });
});

describe('fields', () => {
  it('stores the trip and the coordinates', async () => {
    const { owner, trip } = await createBusinessFixture(app);

    const photo = await createPhotoFixture(owner, { tripId: trip.id, lat: 26.625, lng: -82.1875 });

    expect(photo).toMatchObject({ tripId: trip.id, lat: 26.625, lng: -82.1875 });
  });

  it('reads localTakenAt in the business time zone', async () => {
    const photo = await createPhotoFixture(owner, { localTakenAt: '2026-06-10T22:30' });

    expect(photo).toMatchObject({ takenAt: '2026-06-11T02:30:00.000Z', localDate: '2026-06-10' });
  });

  it('treats blank fields as absent', async () => {
    const photo = await createPhotoFixture(owner, { tripId: '', lat: '', lng: ' ', takenAt: '' });

    expect(photo).toMatchObject({ tripId: null, lat: null, lng: null, takenAt: null });
  });

  it.each<Record<string, string | number>>([
    { lat: 26.6 },
    { lat: 91, lng: 0 },
    { lat: 0, lng: -181 },
    { lat: 'north', lng: 0 },
    { takenAt: 'yesterday' },
    { id: 'photo-1' },
  ])('returns 400 for %o', async (fields) => {
    const response = await postPhoto(owner, await createGpsJpeg(), fields);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'VALIDATION_FAILED' });
  });

  it('returns 404 for the trip of another business', async () => {
    const { trip } = await createBusinessFixture(app);

    expect((await postPhoto(owner, await createGpsJpeg(), { tripId: trip.id })).status).toBe(404);
  });
});

describe('replays', () => {
  it('returns the existing photo for a repeated id', async () => {
    const photo = await createPhotoFixture(owner, { id: randomUUID() });

    expect(await createPhotoFixture(owner, { id: photo.id })).toEqual(photo);
  });

  it('keeps one set of files for concurrent uploads of one id', async () => {
    const newOwner = await createOwnerFixture(app);
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => createPhotoFixture(newOwner, { id })));

    expect(await listPhotoDirectories(newOwner.business.id)).toHaveLength(1);
  });

  it('returns 422 for the id of a photo in another business', async () => {
    const { id } = await createPhotoFixture(await createOwnerFixture(app));

    expect((await postPhoto(owner, await createGpsJpeg(), { id })).status).toBe(422);
  });
});

describe('invalid files', async () => {
  const jpeg = await createImage(800, 600).jpeg().toBuffer();
  const png = await createImage(800, 600).png().toBuffer();

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a TIFF', await createImage().tiff().toBuffer()],
    ['a JPEG signature alone', jpeg.subarray(0, 12)],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
    ['a truncated PNG', png.subarray(0, png.length / 2)],
  ])('returns 400 for %s', async (_name, file) => {
    const response = await postPhoto(owner, file);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'INVALID_IMAGE' });
  });

  it('returns 400 without a file', async () => {
    const response = await owner.api.post('/photos', {});

    expect(response.body).toMatchObject({ statusCode: 400, code: 'INVALID_IMAGE' });
  });

  it('returns 400 for a file in another field', async () => {
    expect((await owner.api.post('/photos').attach('image', jpeg, 'photo.jpg')).status).toBe(400);
  });

  it.each([
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'multipart/mixed; boundary=x',
  ])('returns 400 for a malformed body of type %s', async (contentType) => {
    const response = await owner.api.post('/photos').type(contentType).send('--x\r\nbroken');

    expect(response.status).toBe(400);
  });

  it('returns 413 for more than 20 MB', async () => {
    const response = await postPhoto(owner, Buffer.concat([jpeg], 20 * 1024 * 1024 + 1));

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'PHOTO_TOO_LARGE',
      message: 'file exceeds the limit of 20 MB',
    });
  });

  it('returns 413 for more than 50 megapixels', async () => {
    const response = await postPhoto(owner, await createImage(10_000, 5001).jpeg().toBuffer());

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'PHOTO_TOO_LARGE',
      message: 'file exceeds the limit of 50 megapixels',
    });
  });
});

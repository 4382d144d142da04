import { type Account, callApi, createBusinessFixture, createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  choosePhotoFiles,
  createPhotoFixture,
  listPhotos,
  UNTAGGED_PHOTO_PATH,
} from '../support/photos';

test.use({ geolocation: { latitude: 26.5, longitude: -82.125 }, permissions: ['geolocation'] });

async function openAddPhotos(app: AppDriver, account: Account) {
  await app.openAs(account, '/photos');
  await app.pressButton('Add photos');
}

test('acceptance 12: a photo with GPS metadata is on the map and under its trip', async ({
  app,
  page,
}) => {
  const { owner } = await createBusinessFixture();
  await createPhotoFixture(owner);
  await openAddPhotos(app, owner);

  await choosePhotoFiles(app);
  await app.pressButton('Trip, No trip');
  await app.selectOption('Half-Day Inshore');
  await app.pressButton('Upload 1 photo');
  await app.pressButton('Filter by trip, All trips');
  await app.selectOption('Half-Day Inshore');

  await expect(app.findButton(/^Photo from Wed, Jun 10/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo from/ })).toHaveCount(1);
  await app.selectOption('Map');
  await expect(app.findButton('1 photo at 26.6250° N, 82.1875° W')).toBeInViewport();
});

test('a camera shot takes the position of the device', async ({ app }) => {
  const owner = await createOwnerFixture();
  await openAddPhotos(app, owner);

  await choosePhotoFiles(app, [UNTAGGED_PHOTO_PATH], 'Camera');
  await app.pressButton('Upload 1 photo');

  await expect.poll(() => listPhotos(owner)).toMatchObject([{ lat: 26.5, lng: -82.125 }]);
});

test('a photo added offline survives a restart and uploads on reconnect', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  await openAddPhotos(app, owner);
  await app.waitForOfflineData();
  await app.goOffline();
  await choosePhotoFiles(app);
  await app.pressButton('Upload 1 photo');
  await app.findButton('Retry uploads').waitFor();

  await page.reload();
  await app.findButton('New photo, not uploaded').waitFor();
  await app.goOnline();

  await expect(app.findButton(/^Photo from Wed, Jun 10/)).toBeVisible();
});

test('a pin is placed by hand on a photo without one', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createPhotoFixture(owner);
  await app.openAs(owner, '/photos');
  await app.pressButton(/^Photo from/);
  await app.pressButton('Edit');

  await app.pressButton('Location, Drop a pin');
  await app.pressButton('Go to my location');
  await app.findText('26.5000° N, 82.1250° W').waitFor();
  await app.pressButton('Use this spot');
  await app.pressButton('Save photo');

  await expect.poll(() => listPhotos(owner)).toMatchObject([{ lat: 26.5, lng: -82.125 }]);
});

test('deleting a photo first says where it is used', async ({ app, page }) => {
  const { owner, trip } = await createBusinessFixture();
  const photo = await createPhotoFixture(owner);
  await callApi(owner, 'PATCH', `/trips/${trip.id}`, { coverPhotoId: photo.id });
  await app.openAs(owner, '/photos');
  await app.pressButton(/^Photo from/);

  await app.pressButton('Delete');

  await expect(page.getByRole('alertdialog')).toContainText('The trip “Half-Day Inshore”');
});

test('a photo is deleted from the viewer', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createPhotoFixture(owner);
  await app.openAs(owner, '/photos');
  await app.pressButton(/^Photo from/);

  await app.pressButton('Delete');
  await app.answerDialog('Delete photo');

  await expect(app.findText('Keep every catch')).toBeVisible();
});

test('deleting a changed photo does not ask to discard the changes', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await createPhotoFixture(owner);
  await app.openAs(owner, '/photos');
  await app.pressButton(/^Photo from/);
  await app.pressButton('Edit');
  await app.pressButton('Trip, No trip');
  await app.selectOption('Half-Day Inshore');

  await app.pressButton('Delete photo');
  await app.answerDialog('Delete photo');

  await expect(app.findText('Keep every catch')).toBeVisible();
});

test('Trip Editor saves a photo from the library as the cover', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  await app.openAs(owner, '/trips');
  await app.pressButton(/^Half-Day Inshore/);

  await app.pressButton('Add photos');
  await choosePhotoFiles(app);
  await app.findButton(/^Cover photo/).waitFor();
  await app.pressButton('Save trip');
  await app.findText('Trip saved').waitFor();

  const [photo] = await listPhotos(owner);
  expect((await callApi(owner, 'GET', `/trips/${trip.id}`)).coverPhotoId).toBe(photo.id);
});

test('the date filter shows the photos of one month', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  await createPhotoFixture(owner, { localTakenAt: '2026-05-31T23:00' });
  await createPhotoFixture(owner, { localTakenAt: '2026-06-01T06:00' });
  await app.openAs(owner, '/photos');

  await app.pressButton('Filter by date, Any date');
  await app.selectOption(/^May 2026/);

  await expect(app.findButton(/^Photo from Sun, May 31/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo from/ })).toHaveCount(1);
});

test('a filter without matches is cleared in one tap', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await createPhotoFixture(owner);
  await app.openAs(owner, '/photos');
  await app.pressButton('Filter by trip, All trips');
  await app.selectOption('Half-Day Inshore');

  await app.pressButton('Show all photos');

  await expect(app.findButton(/^Photo from/)).toBeVisible();
});

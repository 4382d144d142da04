import { createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';
import { choosePhotoFiles, GPS_PHOTO_PATH, UNTAGGED_PHOTO_PATH } from '../support/photos';

async function openViewer(app: AppDriver) {
  await app.openAsSeedOwner('/photos');
  await app.page
    .getByRole('button', { name: /^Photo from/ })
    .first()
    .click();
  await app.findButton('Share').waitFor();
}

async function openMap(app: AppDriver) {
  await app.openAsSeedOwner('/photos');
  await app.selectOption('Map');
  await app.findButton(/^1 photo at/).waitFor();
}

async function chooseNewPhotos(app: AppDriver) {
  await app.openAsSeedOwner('/photos');
  await app.pressButton('Add photos');
  await choosePhotoFiles(app, [GPS_PHOTO_PATH, UNTAGGED_PHOTO_PATH]);
  await app.findButton('Upload 2 photos').waitFor();
}

defineScreen('photos', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.findButton(/^Photo from/).waitFor();
});

defineScreen('photos-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/photos');
  await app.findText('Keep every catch').waitFor();
});

defineScreen('photos-add', chooseNewPhotos);

defineScreen('photos-upload-failed', async (app) => {
  await app.failRequests('photos');
  await chooseNewPhotos(app);
  await app.pressButton('Upload 2 photos');
  await app.findText('2 photos didn’t upload').waitFor();
});

defineScreen('photo-map', openMap);

defineScreen('photo-map-spot', async (app) => {
  await openMap(app);
  await app.pressButton(/^1 photo at/);
  await app.findButton('View').waitFor();
});

defineScreen('photo-viewer', openViewer);

defineScreen('photo-editor', async (app) => {
  await openViewer(app);
  await app.pressButton('Edit');
  await app.findButton('Save photo').waitFor();
});

defineScreen('photo-pin-picker', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.pressButton('Add photos');
  await app.pressButton('Location, Drop a pin');
  await app.findButton('Use this spot').waitFor();
});

defineScreen('photo-picker', async (app) => {
  await app.openAsSeedOwner('/trips');
  await app.pressButton('Add a trip');
  await app.pressButton('Add photos');
  await app.page.getByRole('checkbox').nth(1).click();
});

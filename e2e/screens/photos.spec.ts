import { createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture, LONG_NAMES } from '../support/longNameBusiness';
import {
  choosePhotoFiles,
  createPhotoFixture,
  GPS_PHOTO_PATH,
  UNTAGGED_PHOTO_PATH,
} from '../support/photos';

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

async function openTripFilter(app: AppDriver) {
  const { owner } = await createLongNameBusinessFixture();
  await createPhotoFixture(owner);
  await app.openAs(owner, '/photos');
  await app.pressButton(/^Filter by trip/);
  await app.findControl('radio', LONG_NAMES.trip).waitFor();
}

defineScreen('photos', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.findButton(/^Photo from/).waitFor();
});

defineScreen('photos-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/photos');
  await app.findText('Keep every catch').waitFor();
});

defineQueryStates('photos', 'photos*', (app) => app.openAsSeedOwner('/photos'));

defineScreen('photos-date-filter', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.pressButton(/^Filter by date/);
  await app.findControl('radiogroup', 'Month').waitFor();
});

defineScreen('photos-trip-filter', openTripFilter);

defineScreen('photos-no-matches', async (app) => {
  await openTripFilter(app);
  await app.selectOption(LONG_NAMES.trip);
  await app.findText('No matches').waitFor();
});

defineScreen('photos-add-invalid', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.pressButton('Add photos');
  await app.pressButton('Upload');
  await app.findText(/^Take a photo/).waitFor();
});

defineScreen('photos-add', chooseNewPhotos);

defineScreen('photos-upload-failed', async (app) => {
  await app.failRequests('photos');
  await chooseNewPhotos(app);
  await app.pressButton('Upload 2 photos');
  await app.findText('2 photos didn’t upload').waitFor();
});

defineScreen('photo-map', openMap);

defineScreen('photo-map-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/photos');
  await app.selectOption('Map');
  await app.findText('No photos here').waitFor();
});

defineQueryStates('photo-map', 'photos/map*', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.selectOption('Map');
});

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

defineScreen('photo-delete', async (app) => {
  await openViewer(app);
  await app.pressButton('Delete');
  await app.findText('Delete this photo?').waitFor();
});

defineScreen('photo-pin-picker', async (app) => {
  await app.openAsSeedOwner('/photos');
  await app.pressButton('Add photos');
  await app.pressButton('Location, Drop a pin');
  await app.findButton('Use this spot').waitFor();
});

defineScreen('photo-picker', async (app) => {
  await app.openAsSeedOwner('/report-editor');
  await app.pressButton('Add photos');
  await app.page
    .getByRole('checkbox', { name: /^Photo from/ })
    .nth(1)
    .click();
});

import { createBusinessFixture, createOwnerFixture } from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { openWithLongNames } from '../support/longBooking';

defineScreen('trips', async (app) => {
  await app.openAsSeedOwner('/trips');
  await app.findText('Sunset Snook').waitFor();
});

defineScreen('trip-editor', async (app) => {
  await app.openAsSeedOwner('/trips');
  await app.pressButton(/^Half-Day Inshore/);
  await app.findButton('Save trip').waitFor();
});

defineScreen('trip-editor-end', async (app) => {
  await app.openAsSeedOwner('/trips');
  await app.pressButton(/^Half-Day Inshore/);
  await app.findButton('Delete trip').scrollIntoViewIfNeeded();
});

defineQueryStates('trips', 'trips', (app) => app.openAsSeedOwner('/trips'));

defineScreen('trips-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/trips');
  await app.findText('Add your first trip').waitFor();
});

defineScreen('trips-long-names', async (app) => {
  await openWithLongNames(app, '/trips');
  await app.findText('On your website').waitFor();
});

defineScreen('trips-saved-hidden', async (app) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/trips');
  await app.pressButton(/^Half-Day Inshore/);
  await app.toggleSwitch('On your website');
  await app.pressButton('Save trip');
  await app.findText('Hidden from guests').waitFor();
});

defineScreen('trip-editor-new', async (app) => {
  await app.openAs(await createOwnerFixture());
  await app.pressButton('Add a trip');
  await app.findButton('Save trip').waitFor();
});

defineScreen('trip-editor-invalid', async (app) => {
  await app.openAs(await createOwnerFixture());
  await app.pressButton('Add a trip');
  await app.fillFields({ Duration: '30', Capacity: '0' });
  await app.pressButton('Save trip');
  await app.findText('Give the trip a name.').waitFor();
});

defineScreen('trip-editor-price', async (app) => {
  await app.openAsSeedOwner('/trips');
  await app.pressButton(/^Half-Day Inshore/);
  await app.findText('Each extra guest').scrollIntoViewIfNeeded();
});

defineScreen('trip-delete', async (app) => {
  await openWithLongNames(app, '/trips');
  await app.pressButton(/^Boca Grande/);
  await app.pressButton('Delete trip');
  await app.findButton('Keep trip').waitFor();
});

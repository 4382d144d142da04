import { defineScreen } from '../support/defineScreen';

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

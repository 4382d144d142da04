import { createOwnerFixture, getSeedAccount } from '../support/api';
import { defineScreen } from '../support/defineScreen';

defineScreen('home', async (app) => {
  await app.openAsSeedOwner();
  await app.findText('Needs your answer').waitFor();
});

defineScreen('home-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'));
  await app.findText('Coming up').waitFor();
});

defineScreen('home-empty', async (app) => {
  await app.openAs(await createOwnerFixture());
  await app.findText('Add your first trip').waitFor();
});

defineScreen('home-loading', async (app) => {
  await app.stallRequests('home');
  await app.openAsSeedOwner();
  await app.findText(/^Good /).waitFor();
});

defineScreen('home-error', async (app) => {
  await app.failRequests('home');
  await app.openAsSeedOwner();
  await app.findButton('Retry').waitFor();
});

defineScreen('more', async (app) => {
  await app.openAsSeedOwner('/more');
  await app.findText('Pine Island Charters').waitFor();
});

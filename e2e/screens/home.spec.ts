import { createOwnerFixture, getSeedAccount } from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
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

defineQueryStates('home', 'home', (app) => app.openAsSeedOwner());

defineScreen('more', async (app) => {
  await app.openAsSeedOwner('/more');
  await app.findText('Pine Island Charters').waitFor();
});

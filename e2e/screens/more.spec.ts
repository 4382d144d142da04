import { getSeedAccount } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture } from '../support/longNameBusiness';

async function openWithLongNames(app: AppDriver) {
  const { owner } = await createLongNameBusinessFixture();
  await app.openAs(owner, '/more');
  await app.findButton('Switch business').waitFor();
}

defineScreen('more', async (app) => {
  await app.openAsSeedOwner('/more');
  await app.findText('Pine Island Charters').waitFor();
});

defineScreen('more-guide', async (app) => {
  await app.openAs(await getSeedAccount('alex'), '/more');
  await app.findText('Alex Moreno').waitFor();
});

defineScreen('more-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/more');
  await app.findText('Jo Tran').waitFor();
});

defineScreen('more-offline', async (app) => {
  await app.openAsSeedOwner('/more');
  await app.findText(/^Synced/).waitFor();
  await app.goOffline();
  await app.findText('No signal').waitFor();
});

defineScreen('more-long-names', openWithLongNames);

defineScreen('more-businesses', async (app) => {
  await openWithLongNames(app);
  await app.pressButton('Switch business');
  await app.findButton('Create a business').waitFor();
});

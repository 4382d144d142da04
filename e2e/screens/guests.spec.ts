import { createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';

defineScreen('guests', async (app) => {
  await app.openAsSeedOwner('/guests');
  await app.findText(/trips? · /).waitFor();
});

defineScreen('guests-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/guests');
  await app.findText('No guests yet').waitFor();
});

defineScreen('guest-detail', async (app) => {
  await app.openAsSeedOwner('/guests');
  await app.fillFields({ 'Search guests': 'Elena Marsh' });
  await app.pressButton(/^Elena Marsh/);
  await app.findText(/^Sunset Snook/).waitFor();
});

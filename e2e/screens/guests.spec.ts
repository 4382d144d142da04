import { createOwnerFixture } from '../support/api';
import { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNamesBooking, openWithLongNames } from '../support/longBooking';

async function openLongNamesGuest(app: AppDriver) {
  const { owner, booking } = await createLongNamesBooking();
  await app.openAs(owner, `/guests/${booking.guestId}`);
}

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

defineQueryStates('guests', 'guests?*', (app) => app.openAsSeedOwner('/guests'));

defineQueryStates('guest-detail', 'guests/*', openLongNamesGuest);

defineScreen('guests-no-matches', async (app) => {
  await app.openAsSeedOwner('/guests');
  await app.fillFields({ 'Search guests': 'Zzyzx' });
  await app.findText('No matches').waitFor();
});

defineScreen('guests-long-names', async (app) => {
  await openWithLongNames(app, '/guests');
  await app.findText(/^1 trip · /).waitFor();
});

defineScreen('guest-detail-long-names', async (app) => {
  await openLongNamesGuest(app);
  await app.findText(/^Boca Grande/).waitFor();
});

defineScreen('guest-editor', async (app) => {
  await openLongNamesGuest(app);
  await app.pressButton('Edit guest');
  await app.findButton('Save guest').waitFor();
});

defineScreen('guest-editor-invalid', async (app) => {
  await openLongNamesGuest(app);
  await app.pressButton('Edit guest');
  await app.fillFields({ Name: '', Email: 'alexandria@' });
  await app.pressButton('Save guest');
  await app.findText('Enter the guest’s name.').waitFor();
});

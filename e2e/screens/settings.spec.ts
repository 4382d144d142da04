import { defineScreen } from '../support/defineScreen';

defineScreen('settings', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.findText('Your account').waitFor();
});

defineScreen('settings-business-effects', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton(/^Business details/);
  await app.pressButton(/^Time zone/);
  await app.fillFields({ Search: 'chicago' });
  await app.pressButton(/^Chicago/);
  await app.pressButton('Save details');
  await app.findText('Change the time zone?').waitFor();
});

defineScreen('settings-public-contact', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton(/^Public contact/);
  await app.findField('Phone').waitFor();
});

defineScreen('settings-transfer-invalid', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Transfer ownership');
  await app.pressButton('Transfer business');
  await app.findText('Choose the new owner.').waitFor();
});

defineScreen('settings-delete-business', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Delete business');
  await app.findButton('Delete forever').waitFor();
});

import { callApi, createOwnerFixture, getSeedAccount, PASSWORD } from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture, generateLongEmail } from '../support/longNameBusiness';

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
  await app.findText('New owner').waitFor();
  await app.pressButton('Transfer ownership');
  await app.findText('Choose the new owner.').waitFor();
});

defineScreen('settings-delete-business', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Delete business');
  await app.findButton('Delete forever').waitFor();
});

defineScreen('settings-transfer-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/settings');
  await app.pressButton('Transfer ownership');
  await app.findText('Invite the new owner first').waitFor();
});

defineScreen('settings-name', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton(/^Name/);
  await app.findButton('Save name').waitFor();
});

defineScreen('settings-email', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton(/^Email/);
  await app.findButton('Save email').waitFor();
});

defineScreen('settings-password-invalid', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Password');
  await app.pressButton('Save password');
  await app.findText('Enter your password.').waitFor();
});

defineScreen('settings-business', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton(/^Business details/);
  await app.findText('Fixed since your first booking').waitFor();
});

defineScreen('settings-sign-out', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Sign out');
  await app.findText('Sign out?').waitFor();
});

defineScreen('settings-leave-business', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/settings');
  await app.pressButton('Leave business');
  await app.findText('Leave Pine Island Charters?').waitFor();
});

defineScreen('settings-delete-account', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/settings');
  await app.pressButton('Delete account');
  await app.findButton('Delete forever').waitFor();
});

defineScreen('settings-delete-account-owner', async (app) => {
  await app.openAsSeedOwner('/settings');
  await app.pressButton('Delete account');
  await app.findText('You still own a business').waitFor();
});

defineScreen('settings-long-names', async (app) => {
  const { owner } = await createLongNameBusinessFixture();
  await callApi(owner, 'PUT', '/account/email', { email: generateLongEmail(), password: PASSWORD });
  await app.openAs(owner, '/settings');
  await app.findText('Your account').waitFor();
});

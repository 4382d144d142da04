import { createAccountFixture, createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';

defineScreen('sign-in', async (app) => {
  await app.page.goto('/');
  await app.findText('Welcome back').waitFor();
});

defineScreen('sign-up-invalid', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Create an account');
  await app.pressButton('Create account');
  await app.findText('Enter your name.').waitFor();
});

defineScreen('reset-password', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Forgot password?');
  await app.fillFields({ Email: 'someone@example.com' });
  await app.pressButton('Send code');
  await app.findText('Check your email').waitFor();
});

defineScreen('verify-email', async (app) => {
  await app.openAs(await createOwnerFixture(), '/settings');
  await app.pressButton(/Verify your email/);
  await app.findField('Six-digit code').waitFor();
});

defineScreen('launch-error', async (app) => {
  await app.failRequests('account');
  await app.openAsSeedOwner();
  await app.findButton('Retry').waitFor();
});

defineScreen('create-business', async (app) => {
  await app.openAs(await createAccountFixture());
  await app.fillFields({ 'Business name': 'Pine Island Charters' });
});

defineScreen('create-business-time-zone', async (app) => {
  await app.openAs(await createAccountFixture());
  await app.pressButton(/^Time zone/);
  await app.findText('Abidjan').waitFor();
});

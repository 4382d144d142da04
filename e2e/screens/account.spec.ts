import { createAccountFixture, createOwnerFixture, generateEmail, PASSWORD } from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { generateLongEmail } from '../support/longNameBusiness';
import { createInviteFixture } from '../support/team';

defineScreen('sign-in', async (app) => {
  await app.page.goto('/');
  await app.findText('Welcome back').waitFor();
});

defineScreen('sign-in-refused', async (app) => {
  await app.page.goto('/');
  await app.fillFields({ Email: generateEmail(), Password: 'wrong password' });
  await app.pressButton('Sign in');
  await app.findText('That email and password don’t match.').waitFor();
});

defineScreen('sign-in-offline', async (app) => {
  await app.page.goto('/');
  await app.fillFields({ Email: 'sam@skiffbook.test', Password: PASSWORD });
  await app.goOffline();
  await app.pressButton('Sign in');
  await app.findButton('Retry').waitFor();
});

defineScreen('sign-up', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Create an account');
  await app.findText('Create your account').waitFor();
});

defineScreen('sign-up-invalid', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Create an account');
  await app.pressButton('Create account');
  await app.findText('Enter your name.').waitFor();
});

defineScreen('forgot-password', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Forgot password?');
  await app.findButton('Send code').waitFor();
});

defineScreen('reset-password', async (app) => {
  await app.page.goto('/');
  await app.pressButton('Forgot password?');
  await app.fillFields({ Email: generateLongEmail() });
  await app.pressButton('Send code');
  await app.findText('Check your email').waitFor();
});

defineScreen('verify-email', async (app) => {
  await app.openAs(await createOwnerFixture(), '/settings');
  await app.pressButton(/Verify your email/);
  await app.findField('Six-digit code').waitFor();
});

defineScreen('verify-email-invited-invalid', async (app) => {
  const invitee = await createAccountFixture();
  await createInviteFixture(await createOwnerFixture(), invitee.email);
  await app.openAs(invitee);
  await app.pressButton('Verify email');
  await app.findText(/^Enter the six digits/).waitFor();
});

defineScreen('launch-loading', async (app) => {
  await app.stallRequests('account');
  await app.openAsSeedOwner();
  await app.findControl('progressbar', 'Loading').waitFor();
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

defineScreen('create-business-invalid', async (app) => {
  await app.openAs(await createAccountFixture());
  await app.fillFields({ 'Business name': 'Pine Island Charters' });
  await app.pressButton('Create business');
  await app.findText(/^Another guide already has/).waitFor();
  await app.findButton('Sign out').scrollIntoViewIfNeeded();
});

defineScreen('create-business-error', async (app) => {
  await app.failRequests('business-options');
  await app.openAs(await createAccountFixture());
  await app.findButton('Retry').waitFor();
});

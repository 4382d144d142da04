import {
  callApi,
  createAccountFixture,
  createOwnerFixture,
  generateEmail,
  PASSWORD,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import { readEmailedCode } from '../support/mail';

test('acceptance 1: a new account creates a business and is asked for its first trip', async ({
  app,
  page,
}) => {
  const email = generateEmail();
  await page.goto('/');
  await app.pressButton('Create an account');
  await app.fillFields({ 'Your name': 'Sam Rivera', Email: email, Password: PASSWORD });
  await app.pressButton('Create account');

  await app.fillFields({ 'Business name': `Charters ${email}`, 'Home waters': 'Tampa Bay' });
  await app.pressButton('Create business');

  await expect(app.findText('Add your first trip')).toBeVisible();
});

test('Create Business says when the website address is taken', async ({ app }) => {
  await app.openAs(await createAccountFixture());

  await app.fillFields({ 'Business name': 'Pine Island Charters' });
  await app.pressButton('Create business');

  await expect(app.findText(/Another guide already has that address/)).toBeVisible();
});

test('Create Business finds a time zone by city', async ({ app }) => {
  await app.openAs(await createAccountFixture());

  await app.pressButton('Time zone, New York · Eastern Time');
  await app.fillFields({ Search: 'los angeles' });
  await app.pressButton(/^Los Angeles/);

  await expect(app.findButton('Time zone, Los Angeles · Pacific Time')).toBeVisible();
});

test('a sign-in survives a restart', async ({ app, page }) => {
  const { email } = await createOwnerFixture();
  await page.goto('/');
  await app.fillFields({ Email: email, Password: PASSWORD });
  await app.pressButton('Sign in');
  await app.findText('Add your first trip').waitFor();

  await page.reload();

  await expect(app.findText('Add your first trip')).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ app }) => {
  const owner = await createOwnerFixture();
  await callApi(owner, 'POST', '/auth/logout');

  await app.openAs(owner);

  await expect(app.findText('Welcome back')).toBeVisible();
});

test('signing out returns to Sign in', async ({ app }) => {
  await app.openAs(await createOwnerFixture(), '/settings');

  await app.pressButton('Sign out');
  await app.answerDialog('Sign out');

  await expect(app.findText('Welcome back')).toBeVisible();
});

test('the emailed code verifies the address', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, '/settings');

  await app.pressButton(/Verify your email/);
  await app.fillFields({ 'Six-digit code': await readEmailedCode(owner.email, /^Verify/) });
  await app.pressButton('Verify email');

  await expect(app.findText('Email verified')).toBeVisible();
});

test('the emailed code resets the password and signs in', async ({ app, page }) => {
  const { email } = await createOwnerFixture();
  await page.goto('/');
  await app.pressButton('Forgot password?');
  await app.fillFields({ Email: email });
  await app.pressButton('Send code');

  await app.fillFields({
    'Six-digit code': await readEmailedCode(email, /^Reset/),
    'New password': 'another password',
  });
  await app.pressButton('Set new password');

  await expect(app.findText('Add your first trip')).toBeVisible();
});

test('an email typed in Sign in carries over to Sign up', async ({ app, page }) => {
  await page.goto('/');
  await app.fillFields({ Email: 'new@example.com' });

  await app.pressButton('Create an account');
  await app.findText('Create your account').waitFor();

  await expect(app.findField('Email')).toHaveValue('new@example.com');
});

import { callApi, createOwnerFixture, PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createMemberFixture } from '../support/team';

test('the owner creates a second business and switches back', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, '/more');
  await app.pressButton('Switch business');
  await app.pressButton('Create a business');
  await app.fillFields({ 'Business name': 'Keys Fly', 'Website address': `${owner.slug}-keys` });
  await app.pressButton('Create business');
  await app.openTab('More');
  await app.findControl('heading', 'Keys Fly').waitFor();

  await app.pressButton('Switch business');
  await app.selectOption(/^Matlacha Flats/);
  await app.openTab('More');

  await expect(app.findControl('heading', 'Matlacha Flats')).toBeVisible();
});

test('a new website address is saved after its effect is explained', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, '/settings');
  await app.pressButton(/^Business details/);
  await app.fillFields({ 'Website address': `${owner.slug}-new` });
  await app.pressButton('Save details');
  await app.findText(/already shared stop working/).waitFor();

  await app.answerDialog('Change website address');

  await expect(app.findText('Business details saved')).toBeVisible();
});

test('a changed password signs in', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, '/settings');

  await app.pressButton('Password');
  await app.fillFields({ 'Current password': PASSWORD, 'New password': 'another password' });
  await app.pressButton('Save password');
  await app.findText('Password changed').waitFor();

  const credentials = { email: owner.email, password: 'another password' };
  expect((await callApi({}, 'POST', '/auth/login', credentials)).user.id).toBe(owner.userId);
});

test('the owner transfers the business and leaves it', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createMemberFixture(owner, 'guide');
  await app.openAs(owner, '/settings');
  await app.pressButton('Transfer ownership');
  await app.selectOption(/^Alex Moreno/);
  await app.fillFields({ 'Current password': PASSWORD });
  await app.pressButton('Transfer ownership');

  await app.pressButton('Leave business');
  await app.answerDialog('Leave business');

  await expect(app.findText('Create your business')).toBeVisible();
});

test('the owner deletes the business, then the account', async ({ app }) => {
  await app.openAs(await createOwnerFixture(), '/settings');
  await app.pressButton('Delete business');
  await app.fillFields({ 'Current password': PASSWORD });
  await app.pressButton('Delete forever');
  await app.pressButton('Settings');

  await app.pressButton('Delete account');
  await app.fillFields({ 'Current password': PASSWORD });
  await app.pressButton('Delete forever');

  await expect(app.findText('Welcome back')).toBeVisible();
});

import {
  callApi,
  createAccountFixture,
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  generateEmail,
  getRelativeDate,
  PASSWORD,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import { readEmailedCode, waitForEmail } from '../support/mail';
import { createInviteFixture, createMemberFixture, verifyEmail } from '../support/team';

test('acceptance 9: a mate without the website permission sees no Website Editor', async ({
  app,
  page,
}) => {
  const mate = await createMemberFixture(await createOwnerFixture(), 'mate');
  await page.goto('/');

  await app.fillFields({ Email: mate.email, Password: PASSWORD });
  await app.pressButton('Sign in');
  await app.openTab('More');

  await expect(app.findText('· Mate')).toBeVisible();
  await expect(app.findButton('Website')).toBeHidden();
});

test('acceptance 10: accepting an invite on Home activates the membership', async ({ app }) => {
  const invitee = await createAccountFixture('Casey Brooks');
  await verifyEmail(invitee);
  await app.openAs(await createOwnerFixture(), '/team');
  await app.pressButton('Invite someone');
  await app.fillFields({ Email: invitee.email });
  await app.pressButton('Send invite');
  await app.findText('Invite sent').waitFor();
  await app.openAs(invitee);

  await app.pressButton('Accept');
  await app.openTab('More');

  await expect(app.findControl('heading', 'Matlacha Flats')).toBeVisible();
  const { memberships } = await callApi(invitee, 'GET', '/account');
  expect(memberships).toMatchObject([{ role: 'mate', status: 'active' }]);
});

test('signing up with an invited address asks for the code, then shows the invite', async ({
  app,
  page,
}) => {
  const email = generateEmail();
  await createInviteFixture(await createOwnerFixture(), email);
  await page.goto('/');
  await app.pressButton('Create an account');
  await app.fillFields({ 'Your name': 'Casey Brooks', Email: email, Password: PASSWORD });
  await app.pressButton('Create account');

  await app.fillFields({ 'Six-digit code': await readEmailedCode(email, /^Verify/) });
  await app.pressButton('Verify email');

  await expect(app.findButton('Accept')).toBeVisible();
  await expect(app.findButton(/^Create a business/)).toBeVisible();
});

test('a user who signed up before being invited finds the invite', async ({ app }) => {
  const invitee = await createAccountFixture();
  await verifyEmail(invitee);
  await app.openAs(invitee);
  await app.findText('Create your business').waitFor();
  await createInviteFixture(await createOwnerFixture(), invitee.email);

  await app.pressButton('Check for an invite');

  await expect(app.findButton('Accept')).toBeVisible();
});

test('checking without an invite names the address to invite', async ({ app }) => {
  const account = await createAccountFixture();
  await app.openAs(account);

  await app.pressButton('Check for an invite');

  await expect(app.findText(/^No invite yet/)).toContainText(account.email);
});

test('an invite is declined after a confirmation', async ({ app }) => {
  const invitee = await createAccountFixture();
  await verifyEmail(invitee);
  await createInviteFixture(await createOwnerFixture(), invitee.email);
  await app.openAs(invitee);

  await app.pressButton('Decline');
  await app.answerDialog('Decline invite');

  await expect(app.findText('Create your business')).toBeVisible();
});

test('the owner grants a mate the Website Editor', async ({ app }) => {
  const owner = await createOwnerFixture();
  const mate = await createMemberFixture(owner, 'mate');
  await app.openAs(owner, '/team');

  await app.pressButton(/^Jo Tran/);
  await app.toggleSwitch('Can edit the website');
  await app.pressButton('Save changes');
  await app.findText('Changes saved').waitFor();

  await app.openAs(mate, '/more');
  await expect(app.findButton('Website')).toBeVisible();
});

test('the owner removes a member', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createMemberFixture(owner, 'guide');
  await app.openAs(owner, '/team');

  await app.pressButton(/^Alex Moreno/);
  await app.pressButton('Remove from team');
  await app.answerDialog('Remove from team');

  await expect(app.findText('Bring your team aboard')).toBeVisible();
});

test('the owner assigns a free guide from Booking Detail', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  const guide = await createMemberFixture(owner, 'guide');
  const booking = await createBookingFixture(owner, trip);
  await app.openAs(owner, `/bookings/${booking.id}`);

  await app.pressButton('Assign');
  await app
    .findControl('radiogroup', 'Guide')
    .getByRole('radio', { name: /^Alex Moreno.*Free/ })
    .click();
  await app.pressButton('Save crew');

  const email = await waitForEmail(guide.email, /^You’re assigned/);
  expect(email.text).toContain('You’re the guide on this trip');
});

test('the owner assigns a mate in Quick Book', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  const mate = await createMemberFixture(owner, 'mate');
  await app.openAs(owner, `/quick-book?localStart=${getRelativeDate(1)}T08:00`);
  await app.fillFields({ Guest: 'Lee Park' });

  await app.pressButton('Assign');
  await app.selectOption(/^Jo Tran.*Free/);
  await app.pressButton('Done');
  await app.pressButton('Book trip');

  const email = await waitForEmail(mate.email, /^You’re assigned/);
  expect(email.text).toContain('You’re the mate on this trip');
});

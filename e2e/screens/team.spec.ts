import {
  callApi,
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  getSeedAccount,
} from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import {
  createLongNameBusinessFixture,
  generateLongEmail,
  LONG_NAMES,
} from '../support/longNameBusiness';
import { createInviteFixture, createMemberFixture, verifyEmail } from '../support/team';

async function createLongNameTeamFixture() {
  const { owner, trip } = await createLongNameBusinessFixture();
  const guide = await createMemberFixture(owner, 'guide');
  await callApi(guide, 'PATCH', '/account', { displayName: LONG_NAMES.member });
  await createInviteFixture(owner, generateLongEmail());
  return { owner, guide, trip };
}

defineScreen('team', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.findText('Invites').waitFor();
});

defineScreen('team-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/team');
  await app.findText('Bring your team aboard').waitFor();
});

defineScreen('team-new-invite-invalid', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.pressButton('Invite');
  await app.pressButton('Send invite');
  await app.findText(/^Enter an email/).waitFor();
});

defineScreen('team-edit-invite', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.pressButton(/^casey@/);
  await app.findButton('Resend').waitFor();
});

defineScreen('team-invitee-home', async (app) => {
  await app.openAs(await getSeedAccount('casey'));
  await app.findButton('Accept').waitFor();
});

defineScreen('team-assign-crew', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  const [guide] = await Promise.all([
    createMemberFixture(owner, 'guide'),
    createMemberFixture(owner, 'mate'),
  ]);
  await createBookingFixture(guide, trip, { guest: { name: 'Lee Park' } });
  const booking = await createBookingFixture(owner, trip);
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.pressButton('Assign');
  await app.findText('Busy').waitFor();
});

defineScreen('team-assign-crew-long-names', async (app) => {
  const { owner, guide, trip } = await createLongNameTeamFixture();
  const booking = await createBookingFixture(guide, trip);
  await callApi(guide, 'POST', '/business/leave');
  await createBookingFixture(owner, trip, { guest: { name: LONG_NAMES.guest } });
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.pressButton('Assign');
  await app.findText('Busy').waitFor();
});

defineScreen('team-long-names', async (app) => {
  await app.openAs((await createLongNameTeamFixture()).owner, '/team');
  await app.findText('Invites').waitFor();
});

defineScreen('team-remove-member', async (app) => {
  await app.openAs((await createLongNameTeamFixture()).owner, '/team');
  await app.pressButton(/^Maximiliano/);
  await app.pressButton('Remove from team');
  await app.findButton('Keep on team').waitFor();
});

defineScreen('team-edit-member', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.pressButton(/^Alex Moreno/);
  await app.selectOption(/^Mate/);
  await app.findText('A mate can’t run trips').waitFor();
});

defineScreen('team-edit-member-discard', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.pressButton(/^Jo Tran/);
  await app.selectOption(/^Guide/);
  await app.pressButton('Close');
  await app.findButton('Keep editing').waitFor();
});

defineScreen('team-invite-long-names', async (app) => {
  const [{ owner }, invitee] = await Promise.all([
    createLongNameBusinessFixture(),
    createOwnerFixture(),
  ]);
  await verifyEmail(invitee);
  await createInviteFixture(owner, invitee.email, 'guide');
  await app.openAs(invitee);
  await app.findButton('Accept').waitFor();
});

defineScreen('team-decline-invite', async (app) => {
  await app.openAs(await getSeedAccount('casey'));
  await app.pressButton('Decline');
  await app.findText('Decline this invite?').waitFor();
});

defineQueryStates('team', 'invites', (app) => app.openAsSeedOwner('/team'));

import {
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  getSeedAccount,
} from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { createMemberFixture } from '../support/team';

defineScreen('team', async (app) => {
  await app.openAsSeedOwner('/team');
  await app.findText('Invites').waitFor();
});

defineScreen('team-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/team');
  await app.findText('Bring your crew aboard').waitFor();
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

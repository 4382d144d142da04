import {
  callApi,
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  getRelativeDate,
  getSeedAccount,
} from '../support/api';
import { createOpenBusinessFixture } from '../support/availability';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createBusyTeamFixture } from '../support/largeTeam';
import { openWithLongNames } from '../support/longBooking';

defineScreen('home', async (app) => {
  await app.openAsSeedOwner();
  await app.findText('Needs your answer').waitFor();
});

defineScreen('home-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'));
  await app.findText('Coming up').waitFor();
});

defineScreen('home-empty', async (app) => {
  await app.openAs(await createOwnerFixture());
  await app.findText('Add your first trip').waitFor();
});

defineQueryStates('home', 'home', (app) => app.openAsSeedOwner());

defineScreen('home-end', async (app) => {
  await app.openAsSeedOwner();
  await app.findText('Chris Albright').scrollIntoViewIfNeeded();
});

defineScreen('home-guide', async (app) => {
  await app.openAs(await getSeedAccount('alex'));
  await app.findText('Coming up').waitFor();
});

defineScreen('home-first-steps', async (app) => {
  const { owner } = await createOpenBusinessFixture();
  await app.openAs(owner);
  await app.findText('Get ready for guests').waitFor();
});

defineScreen('home-long-names', async (app) => {
  await openWithLongNames(app, '/');
  await app.findText('Waiting for payment').waitFor();
});

defineScreen('home-ten-guides', async (app) => {
  await app.openAs(await createBusyTeamFixture([getRelativeDate(0)]));
  await app.findText(/more trips$/).waitFor();
});

defineScreen('home-many-conflicts', async (app) => {
  const date = getRelativeDate(1);
  const owner = await createBusyTeamFixture([date]);
  await callApi(owner, 'POST', '/blocks', {
    localStart: `${date}T06:00`,
    localEnd: `${date}T12:00`,
    reason: 'Small craft advisory',
  });
  await app.openAs(owner);
  await app.findButton(/more conflicts$/).waitFor();
});

defineScreen('home-refund', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  const refundDueBookings = [{ ...(await createBookingFixture(owner, trip)), amountPaid: 50_000 }];
  // The test checkout closes with its link, so it cannot produce a late payment.
  const json = { ...(await callApi(owner, 'GET', '/home')), refundDueBookings };
  await app.page.route('**/api/v1/home', (route) => route.fulfill({ json }));
  await app.openAs(owner);
  await app.findText('Refund due').waitFor();
});

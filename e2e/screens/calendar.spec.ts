import {
  createBookingFixture,
  createBusinessFixture,
  getRelativeDate,
  getSeedAccount,
} from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createBusyTeamFixture, createTeamFixture } from '../support/largeTeam';
import { openWithLongNames } from '../support/longBooking';

const WEEK_DATES = ['07', '08', '09', '10', '11', '12', '13'].map((day) => `2099-06-${day}`);

defineScreen('calendar-month', async (app) => {
  await app.openAsSeedOwner('/calendar');
  await app.findButton('Block time').waitFor();
});

defineScreen('calendar-week', async (app) => {
  await app.openAsSeedOwner(`/calendar?view=week&date=${getRelativeDate(4)}`);
  await app.findButton('Block time').waitFor();
});

defineScreen('calendar-list', async (app) => {
  await app.openAsSeedOwner('/calendar?view=list');
  await app.findText('Chris Albright').waitFor();
});

defineScreen('calendar-list-no-matches', async (app) => {
  await app.openAsSeedOwner('/calendar?view=list');
  await app.findField(/^Search/).fill('Zzyzx');
  await app.findText('No matches').waitFor();
});

defineScreen('calendar-options', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(4)}`);
  await app.pressButton('Calendar options');
});

defineScreen('block-editor', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(4)}`);
  await app.pressButton(/Dentist/);
  await app.findText('Overlaps 1 booking').waitFor();
});

defineScreen('calendar-member-filter', async (app) => {
  await app.openAsSeedOwner('/calendar?member=all');
  await app.selectOption('You');
  await app.findButton('Block time').waitFor();
});

defineQueryStates('calendar', 'calendar?*', (app) => app.openAsSeedOwner('/calendar'));

defineQueryStates('calendar-list', 'bookings?*', (app) =>
  app.openAsSeedOwner('/calendar?view=list'),
);

defineScreen('calendar-empty', async (app) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/calendar?view=week');
  await app.findButton('Block time').waitFor();
});

defineScreen('calendar-list-empty', async (app) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/calendar?view=list');
  await app.findText('Nothing coming up').waitFor();
});

defineScreen('calendar-week-end', async (app) => {
  await app.openAsSeedOwner(`/calendar?view=week&date=${getRelativeDate(4)}`);
  await app.findText('Blocked time').scrollIntoViewIfNeeded();
});

defineScreen('calendar-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/calendar');
  await app.findText('Dana Whitfield').waitFor();
});

defineScreen('calendar-long-names', async (app) => {
  await openWithLongNames(app, '/calendar');
  await app.findText(/^Alexandria/).waitFor();
});

defineScreen('calendar-month-ten-guides', async (app) => {
  await app.openAs(await createBusyTeamFixture(WEEK_DATES), '/calendar?date=2099-06-10');
  await app.findText('Everyone').waitFor();
  await app.findButton('Block time').waitFor();
});

defineScreen('calendar-week-ten-guides', async (app) => {
  await app.openAs(await createBusyTeamFixture(WEEK_DATES), '/calendar?view=week&date=2099-06-10');
  await app.findButton(/^Hana Mori,/).waitFor();
});

defineScreen('calendar-week-two-guides', async (app) => {
  const { owner, trip, guides } = await createTeamFixture(1);
  const localStart = '2099-06-10T08:00';
  await createBookingFixture(owner, trip, { localStart });
  await createBookingFixture(guides[0], trip, { localStart, guest: { name: 'Lee Park' } });
  await app.openAs(owner, '/calendar?view=week&date=2099-06-10');
  await app.findButton('Block time').waitFor();
});

defineScreen('block-editor-new', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(5)}`);
  await app.pressButton('Block time');
  await app.findButton('Save block').waitFor();
});

defineScreen('block-editor-member', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(4)}`);
  await app.pressButton(/Dentist/);
  await app.pressButton(/^Who can’t be booked/);
});

defineScreen('block-editor-invalid', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(4)}`);
  await app.pressButton(/Dentist/);
  await app.pressButton(/^Until/);
  await app.pickDateTime('09:00');
  await app.pressButton('Save block');
  await app.findText('The end must be after the start.').waitFor();
});

defineScreen('block-remove', async (app) => {
  await app.openAsSeedOwner(`/calendar?date=${getRelativeDate(4)}`);
  await app.pressButton(/Dentist/);
  await app.pressButton('Remove block');
  await app.findText('Remove this block?').waitFor();
});

import { getRelativeDate } from '../support/api';
import { defineScreen } from '../support/defineScreen';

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

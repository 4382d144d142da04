import {
  createBookingFixture,
  createBusinessFixture,
  getRelativeDate,
  getSeedAccount,
} from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { openWithLongNames } from '../support/longBooking';

defineScreen('availability', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.findText(/^Guests see \d+ open times$/).waitFor();
});

defineScreen('availability-empty', async (app) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/availability');
  await app.findText('Guests see no open times').waitFor();
});

defineScreen('availability-overlap', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton(/hours, 5 AM/);
  await app.pressButton('From, 4:00 PM');
  await app.pickDateTime('11:00');
  await app.findText(/overlaps/).waitFor();
});

defineScreen('availability-copy', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton('Copy hours');
});

defineScreen('availability-notice', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton(/Notice you need/);
});

defineScreen('availability-special-dates', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip);
  await app.openAs(owner, '/availability');
  await app.pressButton('Add special dates');
  await app.selectOption('Special hours');
  await app.findText('1 booking stays on your calendar').waitFor();
});

defineScreen('availability-preview', async (app) => {
  await app.openAsSeedOwner('/availability/preview');
  await app.findControl('list', 'Open times').waitFor();
});

defineQueryStates('availability', 'availability?*', (app) => app.openAsSeedOwner('/availability'));

defineQueryStates('availability-preview', 'availability/preview', (app) =>
  app.openAsSeedOwner('/availability/preview'),
);

defineScreen('availability-end', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.findText(/^Hours and limits apply/).scrollIntoViewIfNeeded();
});

defineScreen('availability-hours', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton(/hours, 5 AM/);
});

defineScreen('availability-closed-day', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton(/hours, Closed/);
});

defineScreen('availability-guide', async (app) => {
  await app.openAs(await getSeedAccount('alex'), '/availability');
  await app.findText('No hours yet').waitFor();
});

defineScreen('availability-not-saved', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.failRequests('availability');
  await app.toggleSwitch('Instant Book');
  await app.findText('Not saved').waitFor();
});

defineScreen('availability-special-dates-invalid', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton('Add special dates');
  await app.pressButton(/^Last day/);
  await app.pickDateTime(getRelativeDate(0));
  await app.pressButton('Save dates');
  await app.findText('The last day can’t be before the first.').waitFor();
});

defineScreen('availability-special-dates-remove', async (app) => {
  await app.openAsSeedOwner('/availability');
  await app.pressButton(/Open 6 AM/);
  await app.pressButton('Remove special dates');
  await app.findText('Remove these special dates?').waitFor();
});

defineScreen('availability-preview-long-names', async (app) => {
  await openWithLongNames(app, '/availability/preview');
  await app.findText('Guests can’t book this trip').waitFor();
});

import { createBookingFixture, createBusinessFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';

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

import { createBookingFixture, createBusinessFixture, getRelativeDate } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';

/** Lee Park has this time, so the server refuses the booking and the seed data stays as it is. */
async function queueTakenTime(app: AppDriver) {
  await app.openAsSeedOwner(`/quick-book?localStart=${getRelativeDate(1)}T07:00`);
  await app.waitForOfflineData();
  await app.goOffline();
  await app.fillFields({ Guest: 'Nora Quinn', Phone: '(239) 555-0117' });
  await app.pressButton('Book trip');
  await app.findText('Saved on this phone').waitFor();
}

defineScreen('offline-booking', queueTakenTime);

defineScreen('offline-home', async (app) => {
  await queueTakenTime(app);
  await app.page.goto('/');
  await app.findText('Waiting to send').waitFor();
});

defineScreen('offline-failed-booking', async (app) => {
  await queueTakenTime(app);
  await app.pressButton('Back');
  await app.goOnline();
  await app.findText('Couldn’t be sent').waitFor();
});

defineScreen('offline-uncached', async (app) => {
  await app.openAsSeedOwner('/more');
  await app.waitForOfflineData();
  await app.goOffline();
  await app.pressButton('Guests');
  await app.findButton('Retry').waitFor();
});

defineScreen('offline-payment', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  const booking = await createBookingFixture(owner, trip);
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.waitForOfflineData();
  await app.goOffline();
  await app.pressButton('Record payment');
  await app.pressButton('Save payment');
  await app.findText('Discard').scrollIntoViewIfNeeded();
});

defineScreen('offline-booking-uncached', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(60)}T08:00` });
  await app.openAs(owner);
  await app.waitForOfflineData();
  await app.goOffline();
  await app.pressButton(/Dana Whitfield/);
  await app.findButton('Retry').waitFor();
});

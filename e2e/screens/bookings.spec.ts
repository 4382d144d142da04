import {
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  createTripFixture,
  getRelativeDate,
  getSeedAccount,
  listBookings,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNamesBooking, openWithLongNames } from '../support/longBooking';

async function fillQuickBook(app: AppDriver, time: string) {
  await app.openAsSeedOwner(`/quick-book?localStart=${getRelativeDate(1)}T${time}`);
  await app.fillFields({ Guest: 'Elena M' });
  await app.pressButton(/^Elena Marsh/);
  await app.pressButton('More guests');
  await app.pressButton('More guests');
}

/** The default is tomorrow's booking, whose actions do not depend on the time of day. */
async function openBookingDetail(app: AppDriver, guestName = 'Lee Park', userName = 'sam') {
  const account = await getSeedAccount(userName);
  const [booking] = await listBookings(account, guestName);
  await app.openAs(account, `/bookings/${booking.id}`);
  await app.findText('Messages').waitFor();
}

defineScreen('quick-book', (app) => fillQuickBook(app, '13:00'));

defineScreen('quick-book-invalid', async (app) => {
  const owner = await createOwnerFixture();
  await createTripFixture(owner, { capacity: 2 });
  await app.openAs(owner, '/quick-book');
  await app.pressButton('More guests');
  await app.pressButton('Book trip');
  await app.findText('Pick a time.').waitFor();
});

defineScreen('quick-book-conflict', async (app) => {
  await fillQuickBook(app, '07:00');
  await app.pressButton('Book trip');
  await app.findText('Closest open times').waitFor();
});

defineScreen('quick-book-date', async (app) => {
  await app.openAsSeedOwner('/quick-book');
  await app.pressButton('Another date');
});

defineScreen('quick-book-trip', async (app) => {
  await app.openAsSeedOwner('/quick-book');
  await app.pressButton('Change trip');
});

defineScreen('booking-detail', openBookingDetail);

defineScreen('booking-detail-long-names', async (app) => {
  const { owner, booking } = await createLongNamesBooking();
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.findButton('Confirm').waitFor();
});

defineScreen('booking-record-payment', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Record payment');
});

defineScreen('booking-cancel', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Booking options');
  await app.pressButton('Cancel booking');
  await app.findText('Cancel this booking?').waitFor();
});

defineScreen('booking-edit', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Booking options');
  await app.pressButton(/^Edit booking/);
  await app.findButton('Save booking').waitFor();
});

defineQueryStates('quick-book', 'trips', (app) => app.openAsSeedOwner('/quick-book'));

defineScreen('quick-book-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/quick-book');
  await app.findText('Add your first trip').waitFor();
});

defineScreen('quick-book-suggestions', async (app) => {
  await app.openAsSeedOwner('/quick-book');
  await app.fillFields({ Guest: 'Mar' });
  await app.findText(/trips? · /).waitFor();
});

defineScreen('quick-book-cash', async (app) => {
  await fillQuickBook(app, '13:00');
  await app.selectOption('Cash');
  await app.selectOption(/^Deposit/);
  await app.findText('Booked on another site').scrollIntoViewIfNeeded();
});

defineScreen('quick-book-long-names', async (app) => {
  await openWithLongNames(app, '/quick-book');
  await app.fillFields({ Guest: 'Alex' });
  await app.findButton(/^Alexandria/).waitFor();
});

defineScreen('quick-book-discard', async (app) => {
  await fillQuickBook(app, '13:00');
  await app.pressButton('Close');
  await app.findText('Discard your changes?').waitFor();
});

defineScreen('quick-book-success', async (app) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, `/quick-book?localStart=${getRelativeDate(1)}T08:00`);
  await app.fillFields({ Guest: 'Lee Park' });
  await app.pressButton('Book trip');
  await app.findText('Messages').waitFor();
});

defineQueryStates('booking-detail', 'bookings/*', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  // A date outside the cached calendar, whose copy would stand in for the details.
  const booking = await createBookingFixture(owner, trip, { localStart: '2099-06-10T08:00' });
  await app.openAs(owner, `/bookings/${booking.id}`);
});

defineScreen('booking-detail-conflict', async (app) => {
  await openBookingDetail(app, 'Chris Albright');
});

defineScreen('booking-detail-request', async (app) => {
  await openBookingDetail(app, 'Priya Nair');
});

defineScreen('booking-detail-finished', async (app) => {
  await openBookingDetail(app, 'Joel Brandt');
});

defineScreen('booking-detail-end', async (app) => {
  await openBookingDetail(app, 'Ana Lindqvist');
  await app.findText('Messages').scrollIntoViewIfNeeded();
});

defineScreen('booking-detail-mate', async (app) => {
  await openBookingDetail(app, 'Chris Albright', 'jo');
});

defineScreen('booking-options', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Booking options');
});

defineScreen('booking-no-show', async (app) => {
  await openBookingDetail(app, 'Joel Brandt');
  await app.pressButton('No-show');
  await app.findText('Mark as a no-show?').waitFor();
});

defineScreen('booking-reschedule', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Reschedule');
  await app.selectOption('1:00 PM');
});

defineScreen('booking-record-payment-invalid', async (app) => {
  await openBookingDetail(app);
  await app.pressButton('Record payment');
  await app.fillFields({ 'Amount received': '9,000' });
  await app.pressButton('Save payment');
  await app.findText(/^That’s more than/).waitFor();
});

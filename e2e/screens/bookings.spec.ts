import {
  createBookingFixture,
  createOwnerFixture,
  createTripFixture,
  getRelativeDate,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';

async function fillQuickBook(app: AppDriver, time: string) {
  await app.openAsSeedOwner(`/quick-book?localStart=${getRelativeDate(1)}T${time}`);
  await app.fillFields({ Guest: 'Elena M' });
  await app.pressButton(/^Elena Marsh/);
  await app.pressButton('More guests');
  await app.pressButton('More guests');
}

async function openBookingDetail(app: AppDriver) {
  await app.openAsSeedOwner();
  await app.pressButton(/Dana Whitfield/);
  await app.findButton('Call').waitFor();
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
  const owner = await createOwnerFixture();
  const trip = await createTripFixture(owner, {
    title: 'Ten Thousand Islands Backcountry Tarpon Run',
  });
  const guest = {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    phone: '+44 20 7946 0958',
    email: 'max@example.com',
  };
  const booking = await createBookingFixture(owner, trip, {
    guest,
    paymentChoice: 'card_link',
    notes: 'Left-handed reel',
  });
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

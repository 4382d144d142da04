import { createBookingFixture, createBusinessFixture, getRelativeDate } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openBooking(app: AppDriver, overrides: object = {}) {
  const { owner, trip } = await createBusinessFixture();
  const booking = await createBookingFixture(owner, trip, overrides);
  await app.openAs(owner, `/bookings/${booking.id}`);
}

test('a pending booking is confirmed from Home', async ({ app }) => {
  await openBooking(app, { paymentChoice: 'card_link' });
  await app.pressButton('Back');

  await app.pressButton('Confirm');

  await expect(app.findButton('0 Pending')).toBeVisible();
});

test('a finished trip is completed from Home', async ({ app }) => {
  await openBooking(app, { localStart: `${getRelativeDate(-1)}T08:00` });
  await app.pressButton('Back');

  await app.pressButton('Complete');

  await expect(app.findText('Ready to wrap up')).toBeHidden();
});

test('a finished trip is marked as a no-show', async ({ app }) => {
  await openBooking(app, { localStart: `${getRelativeDate(-1)}T08:00` });

  await app.pressButton('No-show');
  await app.answerDialog('Mark as no-show');

  await expect(app.findText('Marked as a no-show')).toBeVisible();
});

test('recording the balance marks the booking paid', async ({ app }) => {
  await openBooking(app);

  await app.pressButton('Record payment');
  await app.pressButton('Save payment');

  await expect(app.findText('Paid in full')).toBeVisible();
});

test('a booking is rescheduled', async ({ app }) => {
  await openBooking(app);

  await app.pressButton('Reschedule');
  await app.selectOption('10:00 AM');
  await app.pressButton('Move booking');

  await expect(app.findText(/10:00\sAM\s–\s2:00\sPM/)).toBeVisible();
});

test('a larger party is repriced', async ({ app }) => {
  await openBooking(app);
  await app.pressButton('Booking options');
  await app.pressButton(/^Edit booking/);

  await app.pressButton('More guests');
  await app.pressButton('Save booking');

  await expect(app.findText('$450 due')).toBeVisible();
});

test('a booking is canceled after confirmation', async ({ app }) => {
  await openBooking(app);
  await app.pressButton('Booking options');

  await app.pressButton('Cancel booking');
  await app.answerDialog('Cancel booking');

  await expect(app.findText('Canceled')).toBeVisible();
});

test('a note is saved on the guest of a booking', async ({ app }) => {
  await openBooking(app);
  await app.pressButton(/^Dana Whitfield/);
  await app.pressButton(/^Add a note/);

  await app.fillFields({ 'Private notes': 'Left-handed reel' });
  await app.pressButton('Save guest');
  await app.findButton('Book again').waitFor();

  await expect(app.findText('Left-handed reel')).toBeVisible();
});

import {
  createBookingFixture,
  createBusinessFixture,
  createPublicBookingFixture,
  getRelativeDate,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { createOpenBusinessFixture } from '../support/availability';
import { expect, test } from '../support/fixtures';
import { createMemberFixture } from '../support/team';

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

test('a mate records the balance of their trip', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  const mate = await createMemberFixture(owner, 'mate');
  await createBookingFixture(owner, trip, { mateUserId: mate.userId });
  await app.openAs(mate);

  await app.pressButton(/Dana Whitfield/);
  await app.pressButton('Record payment');
  await app.pressButton('Save payment');

  await expect(app.findText('$400 of $400 paid')).toBeVisible();
});

test('a guide has no actions on the booking of another guide', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  const booking = await createBookingFixture(owner, trip);

  await app.openAs(await createMemberFixture(owner, 'guide'), `/bookings/${booking.id}`);
  await app.findText('$0 of $400 paid').waitFor();

  await expect(app.findButton(/^(Booking options|Reschedule|Record payment|Assign)$/)).toBeHidden();
});

test('a website request appears on an open Home', async ({ app }) => {
  const { owner, trip } = await createOpenBusinessFixture();
  await app.openAs(owner);
  await app.findText('No trips today').waitFor();

  await createPublicBookingFixture(trip, `${getRelativeDate(3)}T08:00`);

  await expect(app.findButton('Decline')).toBeVisible();
});

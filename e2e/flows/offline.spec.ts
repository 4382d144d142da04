import {
  type Account,
  createBookingFixture,
  createBusinessFixture,
  createPublicBookingFixture,
  generateEmail,
  getRelativeDate,
  listBookings,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { createOpenBusinessFixture } from '../support/availability';
import { expect, test } from '../support/fixtures';
import { listEmails, waitForEmail } from '../support/mail';

async function openOffline(app: AppDriver, owner: Account) {
  await app.openAs(owner);
  await app.waitForOfflineData();
  await app.goOffline();
}

async function bookLeePark(app: AppDriver, email = '') {
  await app.pressButton('Quick Book');
  await app.selectDate(getRelativeDate(2));
  await app.selectOption('8:00 AM');
  await app.fillFields({ Guest: 'Lee Park', Email: email });
  await app.pressButton('Book trip');
}

test('acceptance 11: an offline booking is pending until the signal returns', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await openOffline(app, owner);
  await bookLeePark(app);
  await expect(app.findText('Pending sync')).toBeVisible();

  await app.goOnline();

  await expect(app.findText('Pending sync')).toBeHidden();
  expect(await listBookings(owner)).toMatchObject([{ guestName: 'Lee Park' }]);
});

test('a queued booking and its payment survive a restart without signal', async ({ app, page }) => {
  const { owner } = await createBusinessFixture();
  await openOffline(app, owner);
  await bookLeePark(app);
  await app.pressButton('Record payment');
  await app.pressButton('Save payment');
  await app.findText('$400 payment').waitFor();

  await page.goto('/');
  await app.findText('Waiting to send').waitFor();
  await app.goOnline();

  await expect.poll(() => listBookings(owner)).toMatchObject([{ amountPaid: 40_000 }]);
});

test('a month that was never opened shows a booking with its phone number', async ({
  app,
  page,
}) => {
  const { owner, trip } = await createBusinessFixture();
  const date = getRelativeDate(300);
  await createBookingFixture(owner, trip, { localStart: `${date}T08:00` });
  await openOffline(app, owner);

  await page.goto(`/calendar?date=${date}`);
  await app.pressButton(/Dana Whitfield/);

  await expect(app.findButton('Call')).toBeVisible();
});

test('a time that a guest took meanwhile is rescheduled with the form filled in', async ({
  app,
}) => {
  const { owner, trip } = await createOpenBusinessFixture({ instantBook: true });
  await openOffline(app, owner);
  await bookLeePark(app);
  await createPublicBookingFixture(trip, `${getRelativeDate(2)}T08:00`);
  await app.goOnline();

  await app.pressButton('Reschedule');
  await app.selectOption('1:00 PM');
  await app.pressButton('Book trip');

  await expect
    .poll(() => listBookings(owner, 'Lee Park'))
    .toMatchObject([{ localStart: `${getRelativeDate(2)}T13:00` }]);
});

test('a response lost after the commit gives one booking and one email', async ({ app, page }) => {
  const { owner } = await createBusinessFixture();
  const email = generateEmail();
  await app.openAs(owner);
  await page.route(
    '**/api/v1/bookings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await bookLeePark(app, email);
  await app.findText('Saved on this phone').waitFor();
  await app.findText('Confirmed').waitFor();
  await waitForEmail(email, /./);

  expect(await listBookings(owner)).toHaveLength(1);
  expect(await listEmails(email, /./)).toHaveLength(1);
});

test('a discarded booking leaves Home', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await openOffline(app, owner);
  await bookLeePark(app);

  await app.pressButton('Discard booking');
  await app.answerDialog('Discard booking');
  await app.findText('No trips today').waitFor();

  await expect(app.findText('Lee Park')).toBeHidden();
});

test.describe('after the balance is recorded offline', () => {
  test.beforeEach(async ({ app }) => {
    const { owner, trip } = await createBusinessFixture();
    await createBookingFixture(owner, trip);
    await openOffline(app, owner);
    await app.pressButton(/Dana Whitfield/);
    await app.pressButton('Record payment');
    await app.pressButton('Save payment');
    await app.findText('$400 payment').waitFor();
  });

  test('Booking Detail offers no second payment', async ({ app }) => {
    await expect(app.findButton('Record payment')).toBeHidden();
  });

  test('Home shows the booking as paid', async ({ app }) => {
    await app.pressButton('Back');

    await expect(app.findButton(/Paid Dana Whitfield/)).toBeVisible();
  });
});

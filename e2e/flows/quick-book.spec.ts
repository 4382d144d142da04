import {
  type Account,
  createBookingFixture,
  createBusinessFixture,
  getRelativeDate,
  listBookings,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function fillQuickBook(app: AppDriver, owner: Account, time: string | RegExp, partySize = 2) {
  await app.openAs(owner);
  await app.pressButton('Quick Book');
  await app.selectDate(getRelativeDate(1));
  await app.selectOption(time);
  await app.fillFields({ Guest: 'Lee Park' });
  for (let size = 2; size < partySize; size += 1) await app.pressButton('More guests');
}

test('acceptance 2: a party of four costs 500 with a deposit of 125', async ({ app }) => {
  const { owner } = await createBusinessFixture();

  await fillQuickBook(app, owner, '8:00 AM', 4);

  await expect(app.findText('$500')).toBeVisible();
  await expect(app.findText('$125 deposit')).toBeVisible();
});

test('acceptance 3: a party of five is blocked with a capacity error', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await fillQuickBook(app, owner, '8:00 AM', 5);

  await app.pressButton('Book trip');

  await expect(app.findText('This trip takes up to 4 guests.')).toBeVisible();
  expect(await listBookings(owner)).toEqual([]);
});

test('acceptance 4: a booking at 10:00 conflicts with one from 08:00 to 12:00', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip);
  await fillQuickBook(app, owner, '10:00 AM, taken');

  await app.pressButton('Book trip');

  await expect(app.findControl('dialog', 'That time is taken')).toContainText('Dana Whitfield');
  expect(await listBookings(owner, 'Lee Park')).toEqual([]);
});

test('a time taken meanwhile leads to the nearest open time with the form kept', async ({
  app,
}) => {
  const { owner, trip } = await createBusinessFixture();
  await fillQuickBook(app, owner, '10:00 AM');
  await createBookingFixture(owner, trip);
  await app.pressButton('Book trip');

  await app.pressButton(/· 12:00 PM$/);
  await app.pressButton('Book trip');
  await app.findText('Confirmed').waitFor();

  expect(await listBookings(owner, 'Lee Park')).toMatchObject([
    { localStart: `${getRelativeDate(1)}T12:00` },
  ]);
});

test('a cash deposit shows on Booking Detail', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await fillQuickBook(app, owner, '8:00 AM', 4);

  await app.selectOption('Cash');
  await app.selectOption('Deposit $125');
  await app.pressButton('Book trip');

  await expect(app.findText('$125 of $500 paid')).toBeVisible();
});

test('any other time can be booked', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await fillQuickBook(app, owner, '8:00 AM');

  await app.pressButton('Other time');
  await app.pickDateTime('04:45');
  await app.pressButton('Book trip');

  await expect(app.findText(/4:45\s–\s8:45\sAM/)).toBeVisible();
});

test('a repeat guest is booked from Home in six taps', async ({ app, page }) => {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip);
  await app.openAs(owner);

  await app.pressButton('Quick Book');
  await app.selectDate(getRelativeDate(2));
  await app.selectOption('7:00 AM');
  await app.findField('Guest').click();
  await page.keyboard.type('dana');
  await app.pressButton(/^Dana Whitfield/);
  await app.pressButton('Book trip');

  await expect(app.findText('Booked with Quick Book · 2nd trip')).toBeVisible();
});

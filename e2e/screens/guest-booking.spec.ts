import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { callApi, createBusinessFixture, getRelativeDate } from '../support/api';
import { definePage, defineSample } from '../support/definePage';
import { createLinkBooking } from '../support/guestBooking';
import {
  createCompletedBookingFixture,
  createLongNamesWebsiteFixture,
  createWebsiteFixture,
  fillGuestDetails,
  pressButton,
} from '../support/website';

type LinkBooking = Awaited<ReturnType<typeof createLinkBooking>>;

/** Adds the page of a booking with an open link, after the owner's `changeBooking`. */
function defineBookingPage(
  name: string,
  changeBooking: (fixture: LinkBooking) => Promise<unknown>,
  overrides: object = {},
) {
  definePage(name, async (page) => {
    const fixture = await createLinkBooking(overrides);
    await changeBooking(fixture);
    await page.goto(fixture.booking.guestPageUrl);
  });
}

function recordCash({ owner, path }: LinkBooking, amount: number) {
  return callApi(owner, 'POST', `${path}/payments`, { id: randomUUID(), method: 'cash', amount });
}

async function openCheckout(page: Page) {
  await page.goto((await createLinkBooking()).booking.guestPageUrl);
  await pressButton(page, 'Pay $125 by card');
}

async function openReviewForm(page: Page) {
  const { owner, trip } = await createBusinessFixture();
  await page.goto((await createCompletedBookingFixture(owner, trip)).guestPageUrl);
  await page.getByRole('radio', { name: '4 stars' }).check();
}

definePage('guest-booking-request', async (page) => {
  await page.goto((await createWebsiteFixture({ instantBook: false })).formUrl);
  await fillGuestDetails(page);
  await pressButton(page, 'Send request');
  await page.getByText('Request received').waitFor();
});

definePage('guest-booking-long-names', async (page) => {
  await page.goto((await createLongNamesWebsiteFixture()).formUrl);
  await fillGuestDetails(page);
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Maximiliana Featherstonehaugh-Villanueva');
  await pressButton(page, 'Book now');
  await page.getByText('You’re booked').waitFor();
});

definePage('guest-booking-due', async (page) =>
  page.goto((await createLinkBooking()).booking.guestPageUrl),
);

defineSample('guest-booking-payment-instructions');

defineSample('guest-booking-no-payment-setup');

defineSample('guest-booking-checkout-unavailable');

definePage('guest-booking-card-declined', async (page) => {
  await openCheckout(page);
  await pressButton(page, 'Decline the card');
  await page.getByText('Your last payment didn’t go through.').waitFor();
});

definePage('guest-booking-payment-processing', async (page) => {
  const { booking } = await createLinkBooking();
  await page.goto(`${booking.guestPageUrl}?paid=${booking.payments[0].id}`);
});

definePage('guest-booking-deposit-paid', async (page) => {
  await openCheckout(page);
  await pressButton(page, 'Complete test payment');
  await page.getByText('Deposit paid').waitFor();
});

defineBookingPage('guest-booking-paid', (fixture) => recordCash(fixture, 50_000));

defineBookingPage('guest-booking-link-expired', ({ owner, path }) =>
  callApi(owner, 'PATCH', path, { partySize: 3 }),
);

defineBookingPage('guest-booking-cancelled', async (fixture) => {
  await recordCash(fixture, 12_500);
  await callApi(fixture.owner, 'POST', `${fixture.path}/cancel`);
});

defineBookingPage(
  'guest-booking-no-show',
  ({ owner, path }) => callApi(owner, 'POST', `${path}/no-show`),
  { localStart: `${getRelativeDate(-2)}T08:00`, paymentChoice: 'none' },
);

definePage('guest-booking-review-form', openReviewForm);

definePage('guest-booking-review-invalid', async (page) => {
  await openReviewForm(page);
  await page.getByRole('textbox', { name: 'Name to show' }).fill(' ');
  await pressButton(page, 'Post review');
  await page.getByRole('alert').waitFor();
});

definePage('guest-booking-review-posted', async (page) => {
  await openReviewForm(page);
  await page.getByRole('textbox', { name: 'Your review' }).fill('Six reds before lunch.');
  await pressButton(page, 'Post review');
  await page.getByText('Your review is posted.').waitFor();
});

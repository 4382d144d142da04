import { callApi } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';
import { createLinkBooking } from '../support/guestBooking';
import { waitForEmail } from '../support/mail';
import { PAGE_OPTIONS } from '../support/website';

async function payDeposit(app: AppDriver) {
  const fixture = await createLinkBooking();
  await app.page.goto(fixture.booking.guestPageUrl);
  await app.pressButton('Pay $125 by card');
  await app.pressButton('Complete test payment');
  await app.findText('Deposit paid').waitFor();
  return fixture;
}

async function openEmail(app: AppDriver, recipient: string, subject: RegExp) {
  const { html } = await waitForEmail(recipient, subject);
  // The content security policy of a website page would block the email's inline styles.
  await app.page.goto('about:blank');
  await app.page.setContent(html);
}

defineScreen(
  'guest-booking-due',
  async (app) => app.page.goto((await createLinkBooking()).booking.guestPageUrl),
  PAGE_OPTIONS,
);

defineScreen('guest-booking-paid', payDeposit, PAGE_OPTIONS);

defineScreen(
  'guest-booking-expired',
  async (app) => {
    const { owner, path, booking } = await createLinkBooking();
    await callApi(owner, 'PATCH', path, { partySize: 3 });
    await app.page.goto(booking.guestPageUrl);
  },
  PAGE_OPTIONS,
);

defineScreen(
  'guest-booking-cancelled',
  async (app) => {
    const { owner, path, booking } = await createLinkBooking();
    await callApi(owner, 'POST', `${path}/cancel`);
    await app.page.goto(booking.guestPageUrl);
  },
  PAGE_OPTIONS,
);

defineScreen(
  'email-confirmation',
  async (app) => openEmail(app, (await payDeposit(app)).booking.guestEmail, /^Booking confirmed/),
  PAGE_OPTIONS,
);

defineScreen(
  'email-payment-link',
  async (app) => openEmail(app, (await createLinkBooking()).booking.guestEmail, /^Payment link/),
  PAGE_OPTIONS,
);

defineScreen(
  'email-receipt',
  async (app) => openEmail(app, (await payDeposit(app)).booking.guestEmail, /^Receipt/),
  PAGE_OPTIONS,
);

defineScreen(
  'email-guide',
  async (app) => openEmail(app, (await payDeposit(app)).owner.email, /^\$125 received/),
  PAGE_OPTIONS,
);

import { createBusinessFixture, generateEmail, getRelativeDate } from '../support/api';
import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { createLinkBooking } from '../support/guestBooking';
import { waitForEmail } from '../support/mail';
import { stubMissingPaymentProvider } from '../support/paymentSetup';

async function openEmailedLink(app: AppDriver, guestEmail: string) {
  const guest = new AppDriver(await app.page.context().newPage());
  await guest.page.setContent((await waitForEmail(guestEmail, /^Payment link/)).html);
  await guest.findControl('link', /^Pay the/).click();
  return guest;
}

test('acceptance 7: a paid deposit link confirms the open booking', async ({ app }) => {
  const { owner, path, booking } = await createLinkBooking();
  await app.openAs(owner, path);
  await app.pressButton('Resend link');
  await app.findText(/^Link emailed/).waitFor();
  const guest = await openEmailedLink(app, booking.guestEmail);

  await guest.pressButton('Pay $125 by card');
  await guest.pressButton('Complete test payment');

  await expect(guest.findText('Deposit paid')).toBeVisible();
  await expect(app.findButton(/^Deposit.*\$125 Paid/)).toBeVisible();
  await expect(app.findText('Confirmed')).toBeVisible();
});

test('Quick Book emails a deposit link', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  const email = generateEmail();
  await app.openAs(owner, `/quick-book?localStart=${getRelativeDate(1)}T08:00`);
  await app.fillFields({ Guest: 'Dana Whitfield', Email: email });

  await app.selectOption('Send link');
  await app.pressButton('Book trip');

  const guest = await openEmailedLink(app, email);
  await expect(guest.findButton('Pay $100 by card')).toBeVisible();
});

test('a guest pays after a declined card', async ({ app, page }) => {
  const { booking } = await createLinkBooking();
  await page.goto(booking.guestPageUrl);
  await app.pressButton('Pay $125 by card');
  await app.pressButton('Decline the card');
  await app.findText(/didn’t go through/).waitFor();

  await app.pressButton('Pay $125 by card');
  await app.pressButton('Complete test payment');

  await expect(app.findText('You’re booked')).toBeVisible();
});

test('a link that was paid directly is marked received', async ({ app }) => {
  const { owner, path } = await createLinkBooking();
  await app.openAs(owner, path);

  await app.pressButton(/^Deposit/);
  await app.pressButton(/^Mark as received/);

  await expect(app.findText('$375 due')).toBeVisible();
});

test('the owner marks a payment refunded', async ({ app }) => {
  const { owner, path } = await createLinkBooking({ paymentChoice: 'cash', cashAmount: 12_500 });
  await app.openAs(owner, path);

  await app.pressButton(/^Cash/);
  await app.pressButton('Mark as refunded');
  await app.answerDialog('Mark as refunded');

  await expect(app.findText('$0 of $500 paid')).toBeVisible();
});

test('a saved cancellation policy appears on the booking page', async ({ app, page }) => {
  const { owner, booking } = await createLinkBooking();
  await app.openAs(owner, '/payments');

  await app.fillFields({ 'Cancellation policy': 'Weather days are refunded in full.' });
  await app.pressButton('Save payment details');
  await app.findText('Payment details saved').waitFor();

  await page.goto(booking.guestPageUrl);
  await expect(app.findText('Weather days are refunded in full.')).toBeVisible();
});

test('a resent link replaces the row of the expired one', async ({ app }) => {
  const { owner, path } = await createLinkBooking();
  await app.openAs(owner, path);

  await app.pressButton('Resend link');
  await app.findText(/^Link emailed/).waitFor();

  await expect(app.page.getByText(/^(Expired|Unpaid)$/)).toHaveText(['Unpaid']);
});

test('saving payment instructions clears the warning on a link', async ({ app }) => {
  const { owner, path } = await createLinkBooking();
  await stubMissingPaymentProvider(app);
  await app.openAs(owner, path);

  await app.pressButton('Set up payments');
  await app.fillFields({ 'Payment instructions': 'Cash at the dock' });
  await app.pressButton('Save payment details');
  await app.findButton('Resend link').waitFor();

  await expect(app.findText('Tell guests how to pay')).toBeHidden();
});

import { callApi } from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { createLinkBooking } from '../support/guestBooking';

defineScreen('payments-setup', async (app) => {
  await app.openAsSeedOwner('/payments');
  await app.findText('Card payment').waitFor();
});

defineScreen('payments-setup-invalid', async (app) => {
  await app.page.route('**/api/v1/payment-setup', (route) =>
    route.fulfill({ json: { isCardPaymentAvailable: false } }),
  );
  await app.openAsSeedOwner('/payments');
  await app.fillFields({ 'Payment address': '@sam' });
  await app.pressButton('Save payment details');
  await app.findText(/^Enter a web address/).waitFor();
});

defineScreen('booking-payment-link', async (app) => {
  const { owner, path } = await createLinkBooking();
  await callApi(owner, 'POST', `${path}/payment-link`, {});
  await app.openAs(owner, path);
  await app.findButton('Resend link').waitFor();
});

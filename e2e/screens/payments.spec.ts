import { callApi, createOwnerFixture } from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLinkBooking } from '../support/guestBooking';
import { stubMissingPaymentProvider } from '../support/paymentSetup';

defineScreen('payments-setup', async (app) => {
  await app.openAsSeedOwner('/payments');
  await app.findText('Card payment').waitFor();
});

defineScreen('payments-setup-invalid', async (app) => {
  await stubMissingPaymentProvider(app);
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

defineQueryStates('payments-setup', 'payment-setup', (app) => app.openAsSeedOwner('/payments'));

defineScreen('payments-setup-empty', async (app) => {
  await stubMissingPaymentProvider(app);
  await app.openAs(await createOwnerFixture(), '/payments');
  await app.findText('Not available').waitFor();
});

defineScreen('booking-payment-not-set-up', async (app) => {
  const { owner, path } = await createLinkBooking();
  await stubMissingPaymentProvider(app);
  await app.openAs(owner, path);
  await app.findText('Tell guests how to pay').waitFor();
});

defineScreen('booking-payment-options', async (app) => {
  const { owner, path } = await createLinkBooking();
  await app.openAs(owner, path);
  await app.pressButton(/^Deposit/);
});

defineScreen('booking-payment-refund', async (app) => {
  const { owner, path } = await createLinkBooking({ paymentChoice: 'cash', cashAmount: 12_500 });
  await app.openAs(owner, path);
  await app.pressButton(/^Cash/);
  await app.pressButton('Mark as refunded');
  await app.findText('Mark $125 as refunded?').waitFor();
});

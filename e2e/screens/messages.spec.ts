import { createBookingFixture, createBusinessFixture, createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import {
  createLongNameBusinessFixture,
  generateLongEmail,
  LONG_NAMES,
} from '../support/longNameBusiness';
import { createThreadFixture, sendGuestReply, sendMessage } from '../support/messages';

async function openInboxWithLongNames(app: AppDriver) {
  const { owner, trip } = await createLongNameBusinessFixture();
  const guest = { name: LONG_NAMES.guest, phone: '(239) 555-0142', email: generateLongEmail() };
  await createBookingFixture(owner, trip, { guest });
  await sendGuestReply(guest.email, `Is this the ramp? https://example.com/${'map'.repeat(20)}`);
  await app.openAs(owner, '/inbox');
  await app.findButton(/^Alexandria/).waitFor();
}

defineScreen('inbox', async (app) => {
  await app.openAsSeedOwner('/inbox');
  await app.findButton(/^Dana Whitfield · 1 unread/).waitFor();
});

defineScreen('inbox-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/inbox');
  await app.findText('No messages yet').waitFor();
});

defineQueryStates('inbox', 'conversations*', (app) => app.openAsSeedOwner('/inbox'));

defineScreen('inbox-no-matches', async (app) => {
  await app.openAsSeedOwner('/inbox');
  await app.fillFields({ 'Search messages': 'marlin' });
  await app.findText('No matches').waitFor();
});

defineScreen('inbox-long-names', openInboxWithLongNames);

defineScreen('inbox-new-message', async (app) => {
  await app.openAsSeedOwner('/inbox/new');
  await app.fillFields({ 'Search guests': 'da' });
  await app.findButton(/^Dana Whitfield/).waitFor();
});

defineScreen('thread', async (app) => {
  // The seed's messages must stay unread for other tests.
  await app.failRequests('conversations/*/read');
  await app.openAsSeedOwner('/inbox');
  await app.pressButton(/^Dana Whitfield · 1 unread/);
  await app.fillFields({ 'Message Dana by email': 'Yes, by the bait shop.' });
});

defineScreen('thread-attachment', async (app) => {
  await app.openAsSeedOwner('/inbox');
  await app.fillFields({ 'Search messages': 'grouper' });
  await app.pressButton(/^Ana Lindqvist.*grouper/);
  await app.findText('IMG_4127.jpeg').waitFor();
});

defineScreen('thread-empty', async (app) => {
  const { owner, threadPath } = await createThreadFixture();
  await app.openAs(owner, threadPath);
  await app.findText('No messages yet').waitFor();
});

defineScreen('thread-unsent', async (app) => {
  const { owner, booking, threadPath } = await createThreadFixture();
  await sendMessage(owner, booking.guestId, 'Meet at the marina ramp at 7:45.');
  await app.page.route('**/conversations/*/messages', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].deliveryStatus = 'failed';
    await route.fulfill({ response, json });
  });
  await app.openAs(owner, threadPath);
  await app.findButton('Retry').waitFor();
  await app.page.context().setOffline(true);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.fillFields({ 'Message Dana by email': 'Parking is behind the bait shop.' });
  await app.pressButton('Send');
  await app.findText(/Pending sync$/).waitFor();
});

defineScreen('thread-without-email', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  const { guestId } = await createBookingFixture(owner, trip);
  await app.openAs(owner, `/inbox/${guestId}`);
  await app.findField('Text Dana').waitFor();
});

defineScreen('thread-without-contact', async (app) => {
  const { owner, trip } = await createBusinessFixture();
  const { guestId } = await createBookingFixture(owner, trip, { guest: { name: 'Lee Park' } });
  await app.openAs(owner, `/inbox/${guestId}`);
  await app.findText('No messages yet').waitFor();
});

defineScreen('thread-long-names', async (app) => {
  await openInboxWithLongNames(app);
  await app.pressButton(/^Alexandria/);
  await app.findButton('Show full email').waitFor();
});

defineScreen('thread-invalid', async (app) => {
  const { owner, threadPath } = await createThreadFixture();
  await app.openAs(owner, threadPath);
  await app.fillFields({ 'Message Dana by email': 'Bring a hat and sunscreen. '.repeat(190) });
  await app.findText(/too long/).waitFor();
});

defineQueryStates('thread', 'conversations/*/messages', async (app) => {
  const { owner, booking, threadPath } = await createThreadFixture();
  await sendMessage(owner, booking.guestId, 'Meet at the marina ramp at 7:45.');
  await app.openAs(owner, threadPath);
});

import { callApi, createBookingFixture, createBusinessFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/mail';
import { createThreadFixture, sendGuestReply, sendMessage } from '../support/messages';

const COMPOSER = 'Message Dana by email';

async function submitMessage(app: AppDriver, text: string) {
  await app.fillFields({ [COMPOSER]: text });
  await app.pressButton('Send');
}

test('sends a first message by email', async ({ app }) => {
  const { owner, email } = await createThreadFixture();
  await app.openAs(owner, '/inbox');
  await app.pressButton('Message a guest');
  await app.pressButton(/^Dana Whitfield/);

  await submitMessage(app, 'Meet at the ramp at 7:45.');

  const { text } = await waitForEmail(email, /^Your Half-Day Inshore on /);
  expect(text).toContain('Meet at the ramp at 7:45.');
});

test('shows a reply without a refresh', async ({ app }) => {
  const { owner, email, threadPath } = await createThreadFixture();
  await app.openAs(owner, threadPath);
  await app.findText('No messages yet').waitFor();

  await sendGuestReply(email, 'Is there parking?');

  await expect(app.findText('Is there parking?')).toBeVisible();
});

test('expands the quoted history of a reply', async ({ app }) => {
  const { owner, email, threadPath } = await createThreadFixture();
  await sendGuestReply(email, 'Is there parking?');
  await app.openAs(owner, threadPath);

  await app.pressButton('Show full email');

  await expect(app.findText(/wrote:/)).toBeVisible();
});

test('counts a reply to the confirmation as unread until its thread is opened', async ({ app }) => {
  const { owner, email } = await createThreadFixture();
  await app.openAs(owner);
  await sendGuestReply(email, 'Can we bring a cooler?');
  await app.findControl('tab', 'Inbox, 1 unread').click();

  await app.pressButton(/^Dana Whitfield · 1 unread/);
  await app.findButton('Show full email').waitFor();
  await app.pressButton('Back');

  await expect(app.findControl('tab', 'Inbox')).toBeVisible();
});

test('leads from a thread without an upcoming booking to its guest', async ({ app }) => {
  const { owner, booking, threadPath } = await createThreadFixture();
  await callApi(owner, 'POST', `/bookings/${booking.id}/cancel`);
  await app.openAs(owner, threadPath);

  await app.pressButton(/^Guest details/);

  await expect(app.findButton('Book again')).toBeVisible();
});

test('previews the latest message on Booking Detail', async ({ app }) => {
  const { owner, booking } = await createThreadFixture();
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.pressButton('Messages Write to Dana');

  await submitMessage(app, 'Running ten minutes late.');
  await app.pressButton('Back');

  await expect(app.findText('You: Running ten minutes late.')).toBeVisible();
});

test('queues a message offline and sends it after reconnecting', async ({ app, context }) => {
  const { owner, booking } = await createThreadFixture();
  await app.openAs(owner, `/bookings/${booking.id}`);
  await app.pressButton('Messages Write to Dana');

  await context.setOffline(true);
  await submitMessage(app, 'Running ten minutes late.');
  await expect(app.findText(/· Pending sync$/)).toBeVisible();
  await context.setOffline(false);

  await expect(app.findText(/M · Sent$/)).toBeVisible();
});

test('keeps an unsent draft across a restart', async ({ app, page }) => {
  const { owner, threadPath } = await createThreadFixture();
  await app.openAs(owner, threadPath);

  await app.fillFields({ [COMPOSER]: 'Bring a rain jack' });
  await page.reload();

  await expect(app.findField(COMPOSER)).toHaveValue('Bring a rain jack');
});

test('loads earlier messages when the thread is scrolled up', async ({ app }) => {
  const { owner, booking, threadPath } = await createThreadFixture();
  for (let index = 1; index <= 32; index += 1) {
    await sendMessage(owner, booking.guestId, `Update ${index}`);
  }
  await app.openAs(owner, threadPath);
  await app.findText('Update 32').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -2000);
    await expect(app.findText('Update 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('updates the open Booking Detail when the booking changes elsewhere', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  const booking = await createBookingFixture(owner, trip, { paymentChoice: 'card_link' });
  await app.openAs(owner, `/bookings/${booking.id}`);
  await expect(app.findText('Pending')).toBeVisible();

  await callApi(owner, 'POST', `/bookings/${booking.id}/confirm`);

  await expect(app.findText('Confirmed')).toBeVisible();
});

import {
  callApi,
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  createPublicBookingFixture,
  createTripFixture,
  getRelativeDate,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import {
  createFailingFeedFixture,
  createGoogleFixture,
  createRevokedGoogleFixture,
  publishFeed,
} from '../support/calendars';
import { expect, test } from '../support/fixtures';

/** On this date, the sample calendars are busy: Family at 09:00, and the primary one at 14:00. */
const BUSY_DATE = getRelativeDate(3);

async function grantConsent(app: AppDriver, buttonName: string, email: string) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.pressButton(buttonName)]);
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Allow' }).click();
}

async function openConnectionsFromCalendar(app: AppDriver) {
  await app.pressButton('Calendar options');
  await app.pressButton(/^Calendar connections/i);
}

/** Creates the export link of a new owner with one booking, and returns it from the clipboard. */
async function copyExportLink(app: AppDriver) {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip);
  await app.openAs(owner, '/calendar-connections');
  await app.pressButton('Create my link');
  await app.pressButton('Copy link');
  await app.findText('Link copied').waitFor();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 5: an external busy time refuses a public request', async ({ app }) => {
  const owner = await createOwnerFixture();
  const trip = await createTripFixture(owner, { durationHours: 2 });
  const rules = [{ weekday: new Date(BUSY_DATE).getUTCDay(), start: '06:00', end: '20:00' }];
  await callApi(owner, 'PUT', '/availability', { instantBook: true, rules });
  const localStart = `${BUSY_DATE}T15:00`;
  const slotsPath = `/public/trips/${trip.id}/slots?startDate=${BUSY_DATE}&endDate=${BUSY_DATE}`;
  expect((await callApi({}, 'GET', slotsPath)).slots).toContainEqual({ localStart });
  await app.openAs(owner, `/calendar?date=${BUSY_DATE}`);

  await openConnectionsFromCalendar(app);
  await app.pressButton(/^Add a calendar link/);
  await app.fillFields({ 'Calendar link': ` ${await publishFeed(BUSY_DATE)} `, Name: 'Lodge' });
  await app.pressButton('Add calendar');
  await app.findText('Synced just now · 1 busy time').waitFor();
  await app.pressButton('Back');

  await expect(app.findText('2:00 – 4:00 PM')).toBeVisible();
  await expect(createPublicBookingFixture(trip, localStart)).rejects.toThrow('"statusCode":409');
});

test('acceptance 6: switching a Google calendar off removes its busy times', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, `/calendar?date=${BUSY_DATE}`);
  await openConnectionsFromCalendar(app);
  await grantConsent(app, 'Connect Google', owner.email);
  await app.toggleSwitch('Family');
  await app.findText('Synced just now · 1 busy time').waitFor();
  await app.pressButton('Back');
  await expect(app.findText('9:00 – 11:00 AM')).toBeVisible();

  await openConnectionsFromCalendar(app);
  await app.toggleSwitch('Family');
  await app.pressButton('Sync now');
  await app.findText('Calendars are up to date').waitFor();
  await app.pressButton('Back');

  await expect(app.findText('2:00 – 4:00 PM')).toBeVisible();
  await expect(app.findText('9:00 – 11:00 AM')).toBeHidden();
});

test('the warning on Calendar clears once the feed syncs again', async ({ app }) => {
  const owner = await createOwnerFixture();
  const feedUrl = await createFailingFeedFixture(owner);
  await app.openAs(owner, `/calendar?date=${BUSY_DATE}`);
  await app.pressButton('Fix calendar sync');
  await publishFeed(BUSY_DATE, feedUrl);

  await app.pressButton('Sync now');
  await app.pressButton('Back');

  await expect(app.findText('2:00 – 4:00 PM')).toBeVisible();
  await expect(app.findText('FishingBooker isn’t syncing')).toBeHidden();
});

test('Google syncs again after reconnecting', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createRevokedGoogleFixture(owner);
  await app.openAs(owner, '/calendar-connections');

  await grantConsent(app, 'Reconnect Google', owner.email);

  await expect(app.findText('Synced just now')).toBeVisible();
});

test('removing the feed and disconnecting Google leaves no calendars', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createGoogleFixture(owner);
  await createFailingFeedFixture(owner);
  await app.openAs(owner, '/calendar-connections');

  await app.pressButton(/^FishingBooker/);
  await app.pressButton('Remove calendar');
  await app.answerDialog('Remove calendar');
  await app.pressButton('Disconnect');
  await app.answerDialog('Disconnect');

  await expect(app.findText('Keep one schedule')).toBeVisible();
});

test('the copied export link lists a booking', async ({ app }) => {
  const url = await copyExportLink(app);

  expect(await (await fetch(url)).text()).toContain('SUMMARY:Booked');
});

test('a revoked export link answers 404', async ({ app }) => {
  const url = await copyExportLink(app);

  await app.pressButton('Revoke');
  await app.answerDialog('Revoke link');

  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

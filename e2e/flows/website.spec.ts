import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { createBookingFixture, listBookings } from '../support/api';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/mail';
import {
  createWebsiteFixture,
  fillGuestDetails,
  getSeedWebsiteUrl,
  OPEN_DATE,
  pressButton,
} from '../support/website';

const OPEN_WEEKDAY = new Date(OPEN_DATE).toLocaleDateString('en-US', {
  timeZone: 'UTC',
  weekday: 'long',
});

function findTimeChoices(page: Page) {
  return page.getByRole('group', { name: /Eastern Time$/ }).locator('label');
}

async function getCompressedSize(url: string) {
  return gzipSync(await (await fetch(url)).text()).length;
}

test('hours edited in the app are booked instantly on the website', async ({ app, page }) => {
  const { owner, calendarUrl } = await createWebsiteFixture();
  await page.goto(calendarUrl);
  await expect(findTimeChoices(page)).toHaveText(['6:00 AM', '7:00 AM', '8:00 AM']);

  await app.openAs(owner, '/availability');
  await app.pressButton(new RegExp(`^${OPEN_WEEKDAY} hours`));
  await app.pressButton('Until, 12:00 PM');
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await app.pickDateTime('13:00');
  await saveResponse;

  await page.goto(calendarUrl);
  await expect(findTimeChoices(page)).toHaveText(['6:00 AM', '7:00 AM', '8:00 AM', '9:00 AM']);
  await page.getByRole('radio', { name: '9:00 AM' }).check();
  await pressButton(page, 'Continue');
  const guestEmail = await fillGuestDetails(page);
  await pressButton(page, 'Book now');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('You’re booked');

  await app.openAs(owner, `/calendar?date=${OPEN_DATE}`);
  await expect(app.findButton(/Dana Whitfield/)).toContainText('9:00');
  await waitForEmail(guestEmail, /^Booking confirmed/);
  await waitForEmail(owner.email, /^New booking/);
});

test('without Instant Book, a guest sends a request', async ({ app, page }) => {
  const { owner, formUrl } = await createWebsiteFixture({ instantBook: false });
  await page.goto(formUrl);

  const guestEmail = await fillGuestDetails(page);
  await pressButton(page, 'Send request');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Request received');
  await app.openAs(owner, `/calendar?date=${OPEN_DATE}`);
  await expect(app.findButton(/Dana Whitfield/)).toContainText('Pending');
  await waitForEmail(guestEmail, /^Request received/);
  await waitForEmail(owner.email, /^New request/);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a guest books from the home page with the keyboard', async ({ page }) => {
    const { owner, websiteUrl } = await createWebsiteFixture();
    await page.goto(websiteUrl);

    await page.getByRole('link', { name: 'Half-Day Inshore' }).press('Enter');
    await page.getByRole('link', { name: 'Next month' }).press('Enter');
    await page.waitForURL(/month=/);
    await page.getByRole('link', { name: / 15$/ }).press('Enter');
    await page.waitForURL(/date=/);
    await page.getByRole('radio', { name: '6:00 AM' }).press('ArrowRight');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: '2 guests' }).press('ArrowRight');
    for (const text of ['Dana Whitfield', 'dana@example.com']) {
      await page.keyboard.press('Tab');
      await page.keyboard.type(text);
    }
    await page.keyboard.press('Enter');

    await page.waitForURL('**/bookings/*');
    expect(await listBookings(owner)).toMatchObject([
      { localStart: expect.stringMatching(/-15T07:00$/), partySize: 3 },
    ]);
  });

  test('the total follows the party size', async ({ page }) => {
    await page.goto((await createWebsiteFixture()).formUrl);

    await page.getByRole('radio', { name: '4 guests' }).check();

    await expect(page.getByText(/^\$\d+$/).filter({ visible: true })).toHaveText(['$500']);
  });

  test('going back and sending the form again shows the same booking', async ({ page }) => {
    await page.goto((await createWebsiteFixture()).formUrl);
    const email = await fillGuestDetails(page);
    await pressButton(page, 'Book now');
    await page.waitForURL('**/bookings/*');
    const bookingUrl = page.url();

    await page.goBack();
    await fillGuestDetails(page, email);
    await pressButton(page, 'Book now');

    await expect(page).toHaveURL(bookingUrl);
  });

  test('a guest who loses a slot books the nearest one without typing again', async ({ page }) => {
    const { owner, trip, formUrl } = await createWebsiteFixture();
    await page.goto(formUrl);
    await fillGuestDetails(page);
    await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T08:00` });
    await pressButton(page, 'Book now');

    await findTimeChoices(page).first().click();
    await pressButton(page, 'Book now');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('You’re booked');
  });
});

test('each page of the sample website is under 40 KB compressed with its stylesheet', async () => {
  const websiteUrl = await getSeedWebsiteUrl();
  const sitemap = await (await fetch(`${websiteUrl.replace('/guides/', '/sitemap-')}.xml`)).text();
  const urls = sitemap.split(/[<>]/).filter((text) => text.startsWith(websiteUrl));

  const pageSizes = await Promise.all([SERVER_URL, ...urls].map(getCompressedSize));
  const stylesheetSize = await getCompressedSize(`${SERVER_URL}/assets/site.css`);

  expect(urls).toContain(`${websiteUrl}/gallery`);
  expect(Math.max(...pageSizes) + stylesheetSize).toBeLessThan(40_000);
});

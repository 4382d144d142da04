import { createBookingFixture, createBusinessFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';
import { SERVER_URL } from '../support/environment';
import {
  createCompletedBookingFixture,
  createWebsiteFixture,
  fillGuestDetails,
  getSeedWebsiteUrl,
  OPEN_DATE,
  PAGE_OPTIONS,
} from '../support/website';

defineScreen('site-directory', ({ page }) => page.goto(SERVER_URL), PAGE_OPTIONS);

defineScreen('site-home', async ({ page }) => page.goto(await getSeedWebsiteUrl()), PAGE_OPTIONS);

defineScreen(
  'site-home-unedited',
  async ({ page }) => {
    const { owner } = await createBusinessFixture();
    await page.goto(`${SERVER_URL}/guides/${owner.slug}`);
  },
  PAGE_OPTIONS,
);

defineScreen(
  'site-trip',
  async ({ page }) => {
    await page.goto(await getSeedWebsiteUrl());
    await page.getByRole('link', { name: 'Half-Day Inshore' }).click();
    await page.getByRole('button', { name: 'Continue' }).waitFor();
  },
  PAGE_OPTIONS,
);

defineScreen(
  'site-booking-form',
  async ({ page }) => page.goto((await createWebsiteFixture()).formUrl),
  PAGE_OPTIONS,
);

defineScreen(
  'site-booking-form-refused',
  async ({ page }) => {
    const { owner, trip, formUrl } = await createWebsiteFixture();
    await page.goto(formUrl);
    await fillGuestDetails(page, 'dana@example');
    await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T08:00` });
    await page.getByRole('button', { name: 'Book now' }).click();
    await page.getByText('That time is no longer open.').waitFor();
  },
  PAGE_OPTIONS,
);

defineScreen(
  'site-not-found',
  ({ page }) => page.goto(`${SERVER_URL}/guides/unknown`),
  PAGE_OPTIONS,
);

defineScreen(
  'site-reviews',
  async ({ page }) => page.goto(`${await getSeedWebsiteUrl()}/reviews`),
  PAGE_OPTIONS,
);

defineScreen(
  'site-review-form',
  async ({ page }) => {
    const { owner, trip } = await createBusinessFixture();
    const booking = await createCompletedBookingFixture(owner, trip);
    await page.goto(booking.guestPageUrl);
    await page.getByRole('radio', { name: '4 stars' }).check();
  },
  PAGE_OPTIONS,
);

defineScreen(
  'site-reports',
  ({ page }) => page.goto(`${SERVER_URL}/guides/pine-island-charters/reports`),
  PAGE_OPTIONS,
);

defineScreen(
  'site-report',
  async ({ page }) => {
    await page.goto(`${SERVER_URL}/guides/pine-island-charters/reports`);
    await page.getByRole('link', { name: 'Tailing reds on the morning low' }).click();
    await page.getByRole('heading', { name: 'What worked' }).waitFor();
  },
  PAGE_OPTIONS,
);

async function openGalleryPage({ page }: AppDriver) {
  await page.goto(`${await getSeedWebsiteUrl()}/gallery`);
}

defineScreen('site-gallery', openGalleryPage, { widths: [1280, 390, 320] });

defineScreen('site-gallery-photo', async (app) => {
  await openGalleryPage(app);
  await app.pressButton(/, 1 of 9$/);
  await app.findButton('Close photo').waitFor();
});

import type { Page } from '@playwright/test';
import {
  callApi,
  createBookingFixture,
  createBusinessFixture,
  createOwnerFixture,
  getRelativeDate,
} from '../support/api';
import { definePage, defineSample } from '../support/definePage';
import { defineScreen } from '../support/defineScreen';
import { SERVER_URL } from '../support/environment';
import {
  createLongNamesWebsiteFixture,
  createWebsiteFixture,
  fillGuestDetails,
  getSeedWebsiteUrl,
  OPEN_DATE,
  pressButton,
} from '../support/website';

async function openSeedPage(page: Page, path = '') {
  await page.goto(`${await getSeedWebsiteUrl()}${path}`);
}

definePage('site-directory', (page) => page.goto(SERVER_URL));

definePage('site-directory-search', (page) => page.goto(`${SERVER_URL}/?q=pine+island+sound`));

definePage('site-directory-no-matches', (page) => page.goto(`${SERVER_URL}/?q=walleye`));

defineSample('site-directory-empty');

definePage('site-home', openSeedPage);

definePage('site-home-unedited', async (page) => {
  const { owner } = await createBusinessFixture();
  await page.goto(`${SERVER_URL}/guides/${owner.slug}`);
});

definePage('site-home-no-trips', async (page) =>
  page.goto(`${SERVER_URL}/guides/${(await createOwnerFixture()).slug}`),
);

definePage('site-home-long-names', async (page) =>
  page.goto((await createLongNamesWebsiteFixture()).websiteUrl),
);

definePage('site-trip', async (page) => {
  await openSeedPage(page);
  await page.getByRole('link', { name: 'Half-Day Inshore' }).click();
  await page.getByRole('button', { name: 'Continue' }).waitFor();
});

definePage('site-trip-long-names', async (page) =>
  page.goto((await createLongNamesWebsiteFixture()).calendarUrl),
);

definePage('site-trip-no-open-dates', async (page) => {
  const { owner, trip } = await createBusinessFixture();
  await page.goto(`${SERVER_URL}/guides/${owner.slug}/trips/${trip.id}`);
});

definePage('site-trip-closed-month', async (page) => {
  const { owner, calendarUrl } = await createWebsiteFixture();
  const season = { startDate: getRelativeDate(0), endDate: getRelativeDate(75), windows: [] };
  await callApi(owner, 'PUT', `/availability/overrides/${crypto.randomUUID()}`, season);
  await page.goto(calendarUrl);
});

definePage('site-trip-inactive', async (page) => {
  const { owner, trip, calendarUrl } = await createWebsiteFixture();
  await callApi(owner, 'PATCH', `/trips/${trip.id}`, { active: false });
  await page.goto(calendarUrl);
});

definePage('site-booking-form', async (page) => page.goto((await createWebsiteFixture()).formUrl));

definePage('site-booking-form-long-names', async (page) =>
  page.goto((await createLongNamesWebsiteFixture()).formUrl),
);

definePage('site-request-form-invalid', async (page) => {
  await page.goto((await createWebsiteFixture({ instantBook: false })).formUrl);
  await fillGuestDetails(page, 'dana@example');
  await pressButton(page, 'Send request');
  await page.getByRole('alert').waitFor();
});

definePage('site-booking-form-refused', async (page) => {
  const { owner, trip, formUrl } = await createWebsiteFixture();
  await page.goto(formUrl);
  await fillGuestDetails(page);
  await createBookingFixture(owner, trip, { localStart: `${OPEN_DATE}T08:00` });
  await pressButton(page, 'Book now');
  await page.getByText('That time is no longer open.').waitFor();
});

definePage('site-booking-form-no-open-times', async (page) => {
  const { owner, formUrl } = await createWebsiteFixture();
  await callApi(owner, 'PUT', '/availability', { rules: [] });
  await page.goto(formUrl);
});

for (const section of ['reports', 'gallery', 'reviews']) {
  definePage(`site-${section}`, (page) => openSeedPage(page, `/${section}`));

  definePage(`site-${section}-empty`, async (page) =>
    page.goto(`${SERVER_URL}/guides/${(await createOwnerFixture()).slug}/${section}`),
  );
}

definePage('site-report', async (page) => {
  await openSeedPage(page, '/reports');
  await page.getByRole('link', { name: 'Tailing reds on the morning low' }).click();
  await page.getByRole('heading', { name: 'What worked' }).waitFor();
});

defineScreen('site-gallery-photo', async (app) => {
  await openSeedPage(app.page, '/gallery');
  await app.pressButton(/, 1 of \d+$/);
  await app.findButton('Close photo').waitFor();
});

definePage('site-error-not-found', (page) => page.goto(`${SERVER_URL}/guides/unknown`));

definePage('site-error-bad-request', (page) => page.goto(`${SERVER_URL}/?cursor=truncated`));

defineSample('site-error-too-large');

defineSample('site-error-rate-limit');

defineSample('site-error-server');

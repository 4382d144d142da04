import { createBusinessFixture, createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { createCompletedBookingFixture, getSeedWebsiteUrl, PAGE_OPTIONS } from '../support/website';

defineScreen('reviews', async (app) => {
  await app.openAsSeedOwner('/reviews');
  await app.findButton(/^Reply to /).waitFor();
});

defineScreen('reviews-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/reviews');
  await app.findText('No reviews yet').waitFor();
});

defineScreen('review-reply-invalid', async (app) => {
  await app.openAsSeedOwner('/reviews');
  await app.page
    .getByRole('button', { name: /^Reply to / })
    .first()
    .click();
  await app.pressButton('Post reply');
  await app.findText('Write your reply.').waitFor();
});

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

import { createBusinessFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createReviewFixture } from '../support/reviews';
import { createCompletedBookingFixture } from '../support/website';

/** Opens Reviews for a business with one four-star review. */
async function openReviews(app: AppDriver) {
  const { owner, trip } = await createBusinessFixture();
  await createReviewFixture(owner, trip);
  await app.openAs(owner, '/reviews');
  return owner;
}

async function postReply(app: AppDriver, buttonName: string, reply: string) {
  await app.pressButton(buttonName);
  await app.fillFields({ 'Your reply': reply });
  await app.pressButton('Post reply');
  await app.findButton('Edit reply to Dana W.').waitFor();
}

test("a guest's review replaces the review link on Booking Detail", async ({ app, page }) => {
  const { owner, trip } = await createBusinessFixture();
  const booking = await createCompletedBookingFixture(owner, trip);
  await app.openAs(owner, `/bookings/${booking.id}`);
  await expect(app.findButton(/Text the review link/)).toBeVisible();

  await page.goto(booking.guestPageUrl);
  await page.getByRole('radio', { name: '5 stars' }).check();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Redfish all morning.');
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByText('Your review is posted.')).toBeVisible();

  await app.openAs(owner, `/bookings/${booking.id}`);
  await expect(app.findText('Redfish all morning.')).toBeVisible();
});

test('an edited reply shows on the website', async ({ app, page }) => {
  const owner = await openReviews(app);
  await postReply(app, 'Reply to Dana W.', 'Thanks!');

  await postReply(app, 'Edit reply to Dana W.', 'Thanks, Dana. See you in May.');

  await page.goto(`${SERVER_URL}/guides/${owner.slug}`);
  await expect(page.getByText('Thanks, Dana. See you in May.')).toBeVisible();
});

test('a reply is deleted after a confirmation', async ({ app }) => {
  await openReviews(app);
  await postReply(app, 'Reply to Dana W.', 'Thanks!');

  await app.pressButton('Delete reply to Dana W.');
  await app.answerDialog('Delete reply');

  await expect(app.findButton('Reply to Dana W.')).toBeVisible();
});

test('a star filter without matches says so', async ({ app }) => {
  await openReviews(app);

  await app.selectOption('5 stars');

  await expect(app.findText('No 5-star reviews')).toBeVisible();
});

test('a deleted reply does not return in the editor', async ({ app }) => {
  await openReviews(app);
  await postReply(app, 'Reply to Dana W.', 'Thanks!');
  await app.pressButton('Delete reply to Dana W.');
  await app.answerDialog('Delete reply');

  await app.pressButton('Reply to Dana W.');

  await expect(app.findField('Your reply')).toHaveValue('');
});

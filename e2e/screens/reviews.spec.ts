import { createOwnerFixture, getSeedAccount } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture, LONG_NAMES } from '../support/longNameBusiness';
import { createReviewFixture } from '../support/reviews';

async function openWithLongNames(app: AppDriver) {
  const { owner, trip } = await createLongNameBusinessFixture();
  await createReviewFixture(owner, trip, LONG_NAMES.guest);
  await app.openAs(owner, '/reviews');
}

async function postReply(app: AppDriver) {
  await openWithLongNames(app);
  await app.pressButton(/^Reply to /);
  await app.fillFields({ 'Your reply': 'Thanks. Come back in May for tarpon.' });
  await app.pressButton('Post reply');
  await app.findButton(/^Edit reply/).waitFor();
}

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

defineScreen('reviews-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/reviews');
  await app.findText('Reply').scrollIntoViewIfNeeded();
});

defineScreen('reviews-no-matches', async (app) => {
  await openWithLongNames(app);
  await app.selectOption('5 stars');
  await app.findText('No 5-star reviews').waitFor();
});

defineScreen('reviews-long-names', postReply);

defineScreen('review-reply-delete', async (app) => {
  await postReply(app);
  await app.pressButton(/^Delete reply to /);
  await app.findText('Delete this reply?').waitFor();
});

defineQueryStates('reviews', 'reviews/summary', (app) => app.openAsSeedOwner('/reviews'));

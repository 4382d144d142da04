import { createBusinessFixture, createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';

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

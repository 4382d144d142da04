import { createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';

defineScreen('website-editor-home', async (app) => {
  await app.openAsSeedOwner('/website');
  await app.page.locator('img[src$="medium.jpg"]:visible').waitFor();
});

defineScreen('website-editor-new', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.fillFields({ Headline: 'Reds on the flats' });
});

defineScreen('website-editor-gallery', async (app) => {
  await app.openAsSeedOwner('/website');
  await app.selectOption('Gallery');
  await app.findButton('Gallery photo 9').waitFor();
});

defineScreen('website-editor-preview', async (app) => {
  await app.openAsSeedOwner('/website');
  await app.selectOption('Preview');
  await app.findControl('progressbar', 'Loading').waitFor({ state: 'hidden' });
});

import { createOwnerFixture } from '../support/api';
import { defineScreen } from '../support/defineScreen';
import { SERVER_URL } from '../support/environment';

const GALLERY_URL = `${SERVER_URL}/guides/pine-island/gallery`;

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
  await app.findButton('Gallery photo 9').hover();
});

defineScreen('website-editor-preview', async (app) => {
  await app.openAsSeedOwner('/website');
  await app.selectOption('Preview');
  await app.findControl('progressbar', 'Loading').waitFor({ state: 'hidden' });
});

defineScreen('site-gallery', ({ page }) => page.goto(GALLERY_URL), { widths: [1280, 390, 320] });

defineScreen('site-gallery-photo', async (app) => {
  await app.page.goto(GALLERY_URL);
  await app.pressButton(/, 1 of 9$/);
  await app.findButton('Close photo').waitFor();
});

import { createOwnerFixture } from '../support/api';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture } from '../support/longNameBusiness';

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

defineScreen('website-editor-gallery-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.selectOption('Gallery');
  await app.findText('Show off your best days').waitFor();
});

defineScreen('website-editor-gallery-menu', async (app) => {
  await app.openAsSeedOwner('/website');
  await app.selectOption('Gallery');
  await app.pressButton('Gallery photo 3');
  await app.findButton('Move later').waitFor();
});

defineScreen('website-editor-picker-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.pressButton('Choose a hero photo');
  await app.findText(/^Take one/).waitFor();
});

defineScreen('website-editor-long-names', async (app) => {
  await app.openAs((await createLongNameBusinessFixture()).owner, '/website');
  await app.findText(/^Who you are/).scrollIntoViewIfNeeded();
});

defineScreen('website-editor-invalid', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.fillFields({ Headline: 'Reds on the flats. '.repeat(6) });
  await app.pressButton('Publish changes');
  await app.findText('Use at most 100 characters.').waitFor();
});

defineScreen('website-editor-discard', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.fillFields({ Headline: 'Reds on the flats' });
  await app.pressButton('Back');
  await app.findText('Discard your changes?').waitFor();
});

defineScreen('website-editor-published', async (app) => {
  await app.openAs(await createOwnerFixture(), '/website');
  await app.fillFields({ Headline: 'Reds on the flats' });
  await app.pressButton('Publish changes');
  await app.findText('Changes published').waitFor();
});

defineQueryStates('website-editor', 'site-page', (app) => app.openAsSeedOwner('/website'));

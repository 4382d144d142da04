import { type Account, callApi, createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { delayWrites } from '../support/delayWrites';
import { expect, test } from '../support/fixtures';
import { createPhotoFixture } from '../support/photos';

async function openGalleryOfTwo(app: AppDriver) {
  const owner = await createOwnerFixture();
  const first = await createPhotoFixture(owner);
  const second = await createPhotoFixture(owner);
  await callApi(owner, 'PATCH', '/site-page', { galleryPhotoIds: [first.id, second.id] });
  await app.openAs(owner, '/website');
  await app.selectOption('Gallery');
  return { owner, first, second };
}

async function publishChanges(app: AppDriver) {
  await app.pressButton('Publish changes');
  await app.findText('Changes published').waitFor();
}

async function listGalleryIds(owner: Account) {
  const { galleryPhotos } = await callApi(owner, 'GET', '/site-page');
  return galleryPhotos.map((photo: { id: string }) => photo.id);
}

test('Preview shows the published hero photo and headline', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  const photo = await createPhotoFixture(owner);
  await app.openAs(owner, '/website');

  await app.pressButton('Choose a hero photo');
  await app.pressButton(/^Photo from/);
  await app.fillFields({ Headline: 'Reds on the flats' });
  await app.selectOption('Preview');
  await publishChanges(app);

  const preview = page.getByTitle('Website preview').contentFrame();
  await expect(preview.getByRole('heading', { level: 1 })).toHaveText('Reds on the flats');
  await expect(preview.locator(`img[src*="${photo.storagePath}"]`)).toBeVisible();
});

test('dragging reorders the gallery', async ({ app, page }) => {
  const { owner, first, second } = await openGalleryOfTwo(app);
  const tile = app.findButton('Gallery photo 1');
  await tile.hover();
  const box = await tile.evaluate((element) => element.getBoundingClientRect().toJSON());

  await page.mouse.down();
  // The tile grows once the long press has started the drag.
  await expect.poll(async () => (await tile.boundingBox())?.width).toBeGreaterThan(box.width);
  await page.mouse.move(box.x + box.width * 1.8, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
  await publishChanges(app);

  expect(await listGalleryIds(owner)).toEqual([second.id, first.id]);
});

test('the menu reorders the gallery without dragging', async ({ app }) => {
  const { owner, first, second } = await openGalleryOfTwo(app);

  await app.pressButton('Gallery photo 1');
  await app.pressButton('Move later');
  await publishChanges(app);

  expect(await listGalleryIds(owner)).toEqual([second.id, first.id]);
});

test('photos are added to and removed from the gallery', async ({ app }) => {
  const { owner, second } = await openGalleryOfTwo(app);
  const added = await createPhotoFixture(owner);

  await app.pressButton('Add photos');
  await app.findControl('checkbox', /^Photo from/).click();
  await app.pressButton('Add 1 photo');
  await app.pressButton('Gallery photo 2');
  await app.pressButton(/^Remove/);
  await publishChanges(app);

  expect(await listGalleryIds(owner)).toEqual([added.id, second.id]);
});

test('text typed during a publication stays as an unpublished change', async ({ app, page }) => {
  const resumeWrites = await delayWrites(page, 'site-page');
  await app.openAs(await createOwnerFixture(), '/website');
  await app.fillFields({ Headline: 'Reds on the flats' });
  await Promise.all([page.waitForRequest('**/site-page'), app.pressButton('Publish changes')]);
  await app.fillFields({ About: 'Eighteen years on the water.' });

  resumeWrites();
  await app.findText('Changes published').waitFor();

  await expect(app.findField('About')).toHaveValue('Eighteen years on the water.');
  await expect(app.findButton('Publish changes')).toBeEnabled();
});

import { EventEmitter, once } from 'node:events';
import { createOwnerFixture } from '../support/api';
import { expect, test } from '../support/fixtures';
import { choosePhotoFiles } from '../support/photos';
import {
  createDraftFixture,
  createPublishedReportFixture,
  findLatestReport,
} from '../support/reports';

test('acceptance 8: a draft published to the website is in its preview', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  await createDraftFixture(owner);
  await app.openAs(owner, '/reports?view=drafts');
  await app.pressButton(/^Snook on the bar/);

  await app.toggleSwitch('My website');
  await app.pressButton('Publish');

  await expect(app.findText('On your website')).toBeVisible();
  await expect(app.findButton(/^Snook on the bar/)).toContainText('Published');
  await page.goto('/website');
  await app.selectOption('Preview');
  const preview = page.frameLocator('iframe[title="Website preview"]');
  await expect(preview.getByRole('link', { name: 'Snook on the bar' })).toBeVisible();
});

test('one tap waits for the photo, publishes and opens the share sheet', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  const uploadGate = new EventEmitter();
  const uploadRelease = once(uploadGate, 'release');
  await page.route('**/api/v1/photos', async (route) => {
    if (route.request().method() === 'POST') await uploadRelease;
    await route.continue();
  });
  await app.openAs(owner, '/reports');
  await app.pressButton('Write');
  await app.pressButton('Add photos');
  await choosePhotoFiles(app);
  await app.findButton(/^Cover photo/).waitFor();
  await app.fillFields({ Title: 'Tailing reds', Report: 'Nine reds on gold spoons.' });

  await app.pressButton('Publish');
  await app.findText('Draft saved').waitFor();
  expect(await findLatestReport(owner)).toMatchObject({ status: 'draft', photos: [] });
  uploadGate.emit('release');
  await app.answerDialog('Share');

  await expect(app.findText('Today · 0 views · 1 share')).toBeVisible();
  expect(await findLatestReport(owner)).toMatchObject({
    targets: ['feed', 'website', 'social'],
    photos: [{ width: 2048 }],
  });
});

test('details and formatting are autosaved to the server', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  await createDraftFixture(owner);
  await app.openAs(owner, '/report-editor');

  await app.pressButton('Date: Today');
  await app.pickDateTime('2026-03-12');
  await app.pressButton('Conditions');
  await app.fillFields({ 'Water conditions': 'Clear, 72°' });
  await app.pressButton('Done');
  await app.pressButton('Add species');
  await app.pressButton('Add Snook');
  await app.pressButton('Done');
  await app.fillFields({ Report: 'Tides' });
  await page.keyboard.press('ControlOrMeta+a');
  await app.findControl('checkbox', 'Bold').click();
  await app.findControl('checkbox', 'Link').click();
  await app.fillFields({ 'Web address': 'example.com' });
  await app.pressButton('Save link');

  await expect
    .poll(() => findLatestReport(owner))
    .toMatchObject({
      date: '2026-03-12',
      conditions: 'Clear, 72°',
      species: ['Snook'],
      bodyBlocks: [{ spans: [{ text: 'Tides', isBold: true, href: 'https://example.com' }] }],
    });
});

test('text written without signal survives a restart and syncs later', async ({ app, page }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner, '/report-editor');
  await app.waitForOfflineData();
  await app.goOffline();
  await app.fillFields({ Title: 'Tailing reds', Report: 'Nine reds on gold spoons.' });

  await page.goto('/reports?view=drafts');
  await app.pressButton(/^Tailing reds.*On this phone/);
  await expect(app.findField('Report')).toHaveText('Nine reds on gold spoons.');
  await app.goOnline();

  await app.findText('Draft saved').waitFor();
  expect((await findLatestReport(owner)).bodyHtml).toBe('<p>Nine reds on gold spoons.</p>');
});

test('changes to a published report go live only on Update', async ({ app }) => {
  const owner = await createOwnerFixture();
  const report = await createPublishedReportFixture(owner);
  await app.openAs(owner, `/reports/${report.id}`);
  await app.pressButton('Edit');
  await app.fillFields({ Title: 'Ten snook' });
  await app.openAs(owner, `/reports/${report.id}`);
  await app.pressButton('Finish');
  expect((await findLatestReport(owner)).title).toBe('Snook on the bar');

  await app.pressButton('Update');

  await expect(app.findControl('heading', 'Ten snook')).toBeVisible();
  await expect(app.findButton('Finish')).toBeHidden();
});

test('an unpublished report is a draft that can be deleted', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createPublishedReportFixture(owner);
  await app.openAs(owner, '/reports');
  await app.pressButton(/^Snook on the bar/);

  await app.pressButton('Report options');
  await app.pressButton('Unpublish');
  await app.answerDialog('Unpublish');
  await app.selectOption('Drafts');
  await app.pressButton(/^Snook on the bar/);
  await app.pressButton('Delete draft');
  await app.answerDialog('Delete draft');

  await expect(app.findText('No drafts')).toBeVisible();
});

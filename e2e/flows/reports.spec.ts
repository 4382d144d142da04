import { type Account, createOwnerFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { delayWrites } from '../support/delayWrites';
import { expect, test } from '../support/fixtures';
import { choosePhotoFiles } from '../support/photos';
import {
  createDraftFixture,
  createPublishedReportFixture,
  findLatestReport,
} from '../support/reports';
import { createMemberFixture } from '../support/team';

/** Presses Publish on a report whose photo is uploaded once the returned function is called. */
async function publishDuringUpload(app: AppDriver, owner: Account) {
  const resumeUpload = await delayWrites(app.page, 'photos');
  await app.openAs(owner, '/reports');
  await app.pressButton('Write a report');
  await app.pressButton('Add photos');
  await choosePhotoFiles(app);
  await app.findButton(/^Cover photo/).waitFor();
  await app.fillFields({ Title: 'Tailing reds', Report: 'Nine reds on gold spoons.' });
  await app.pressButton('Publish');
  return resumeUpload;
}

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

test('a report stays a draft until its photo is uploaded', async ({ app }) => {
  const owner = await createOwnerFixture();

  await publishDuringUpload(app, owner);
  await app.findText('Draft saved').waitFor();

  expect(await findLatestReport(owner)).toMatchObject({ status: 'draft', photos: [] });
});

test('a publication that fails after its editor has closed is reported', async ({ app }) => {
  await app.failRequests('photos');
  const resumeUpload = await publishDuringUpload(app, await createOwnerFixture());
  await app.pressButton('Close');

  resumeUpload();

  await expect(app.findText('Couldn’t publish your report. It’s saved in Drafts.')).toBeVisible();
});

test('one tap publishes the report with its photo and opens the share sheet', async ({ app }) => {
  const owner = await createOwnerFixture();
  const resumeUpload = await publishDuringUpload(app, owner);

  resumeUpload();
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
  await app.pressButton(/^Tailing reds.*Saved on phone/);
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

test('an unpublished report moves to Drafts', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createPublishedReportFixture(owner);
  await app.openAs(owner, '/reports');
  await app.pressButton(/^Snook on the bar/);

  await app.pressButton('Report options');
  await app.pressButton('Unpublish');
  await app.answerDialog('Unpublish');
  await app.selectOption('Drafts');

  await expect(app.findButton(/^Snook on the bar/)).toContainText('Draft');
});

test('closing a changed draft says where it is kept', async ({ app }) => {
  await app.openAs(await createOwnerFixture(), '/report-editor');
  await app.fillFields({ Title: 'Tailing reds' });

  await app.pressButton('Close');

  await expect(app.findText('Saved to Drafts')).toBeVisible();
});

test('a mate publishes to the feed only', async ({ app }) => {
  await app.openAs(await createMemberFixture(await createOwnerFixture(), 'mate'), '/report-editor');
  await app.fillFields({ Title: 'Tailing reds', Report: 'Nine reds on gold spoons.' });
  await app.toggleSwitch('Share to social');

  await app.pressButton('Publish');

  await expect(app.findText('On the feed')).toBeVisible();
});

test('a draft is deleted from its editor', async ({ app }) => {
  const owner = await createOwnerFixture();
  await createDraftFixture(owner);
  await app.openAs(owner, '/reports?view=drafts');
  await app.pressButton(/^Snook on the bar/);

  await app.pressButton('Delete draft');
  await app.answerDialog('Delete draft');

  await expect(app.findText('No drafts')).toBeVisible();
});

import { createOwnerFixture, getSeedAccount } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineScreen } from '../support/defineScreen';
import {
  createDraftFixture,
  createPublishedReportFixture,
  LONG_REPORT_FIELDS,
} from '../support/reports';

async function openSeedDraft(app: AppDriver) {
  await app.openAsSeedOwner('/reports?view=drafts');
  await app.pressButton(/^Trout on topwater/);
}

async function writeReport(app: AppDriver) {
  await app.openAs(await createOwnerFixture(), '/report-editor');
  await app.fillFields({ Title: 'Tailing reds', Report: 'Nine reds on gold spoons.' });
}

defineScreen('report-editor', async (app) => {
  await openSeedDraft(app);
  await app.findText('three strikes').waitFor();
});

defineScreen('report-editor-invalid', async (app) => {
  await app.openAsSeedOwner('/report-editor');
  await app.pressButton('Publish');
  await app.findText('Give your report a title.').waitFor();
});

defineScreen('report-editor-species', async (app) => {
  await openSeedDraft(app);
  await app.pressButton(/Add species$/);
  await app.findButton('Add Redfish').waitFor();
});

defineScreen('report-editor-conditions', async (app) => {
  await openSeedDraft(app);
  await app.pressButton(/^Conditions/);
  await app.findField('Water conditions').waitFor();
});

defineScreen('report-editor-photo-menu', async (app) => {
  await openSeedDraft(app);
  await app.pressButton('Photo 2');
  await app.findButton('Make it the cover').waitFor();
});

defineScreen('report-editor-link-invalid', async (app) => {
  await writeReport(app);
  await app.page.keyboard.press('ControlOrMeta+a');
  await app.findControl('checkbox', 'Link').click();
  await app.pressButton('Save link');
  await app.findText(/^Enter a web address/).waitFor();
});

defineScreen('report-editor-mate', async (app) => {
  await app.openAs(await getSeedAccount('jo'), '/report-editor');
  await app.findField('Report').waitFor();
});

defineScreen('report-editor-long-names', async (app) => {
  const owner = await createOwnerFixture();
  const draft = await createDraftFixture(owner, LONG_REPORT_FIELDS);
  await app.openAs(owner, `/report-editor?reportId=${draft.id}`);
  await app.findButton('Delete draft').scrollIntoViewIfNeeded();
});

defineScreen('report-editor-revision', async (app) => {
  const owner = await createOwnerFixture();
  const report = await createPublishedReportFixture(owner);
  await app.openAs(owner, `/report-editor?reportId=${report.id}`);
  await app.fillFields({ Title: 'Ten snook' });
  await app.findButton('Discard changes').scrollIntoViewIfNeeded();
});

defineScreen('report-editor-offline', async (app) => {
  await writeReport(app);
  await app.goOffline();
  await app.pressButton('Publish');
  await app.findButton('Retry').waitFor();
});

defineScreen('report-editor-published', async (app) => {
  await writeReport(app);
  await app.toggleSwitch('Share to social');
  await app.pressButton('Publish');
  await app.findText('Your report is live').waitFor();
});

import { callApi, createOwnerFixture, getSeedAccount } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';
import { createLongNameBusinessFixture, LONG_NAMES } from '../support/longNameBusiness';
import { createPublishedReportFixture, LONG_REPORT_FIELDS } from '../support/reports';

async function getSeedReportId() {
  const { items } = await callApi(await getSeedAccount('sam'), 'GET', '/reports?status=published');
  return items[0].id;
}

async function openSeedReport(app: AppDriver) {
  await app.openAsSeedOwner(`/reports/${await getSeedReportId()}`);
}

/** Leaves a published report with a change that is not live. */
async function openRevisedReport(app: AppDriver) {
  const owner = await createOwnerFixture();
  await createPublishedReportFixture(owner);
  await app.openAs(owner, '/reports');
  await app.pressButton(/^Snook on the bar/);
  await app.pressButton('Edit');
  await app.fillFields({ Title: 'Ten snook' });
  await app.pressButton('Close');
  await app.findButton('Finish').waitFor();
}

async function openFeedWithLongNames(app: AppDriver) {
  const { owner } = await createLongNameBusinessFixture();
  await createPublishedReportFixture(owner, LONG_REPORT_FIELDS, ['feed']);
  await app.openAs(owner, '/reports?view=feed');
  await app.findText(LONG_NAMES.business).waitFor();
}

defineScreen('reports', async (app) => {
  await app.openAsSeedOwner(`/reports?liveReportId=${await getSeedReportId()}`);
  await app.findText('Your report is live').waitFor();
});

defineScreen('reports-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), '/reports');
  await app.findButton('Write a report').waitFor();
});

defineScreen('reports-drafts', async (app) => {
  await app.openAsSeedOwner('/reports?view=drafts');
  await app.findText('Trout on topwater at sunrise').waitFor();
});

defineScreen('reports-feed', async (app) => {
  await app.openAsSeedOwner('/reports?view=feed');
  await app.pressButton('Search');
  await app.fillFields({ 'Search reports': 'pine island' });
  await app.findText('Snook are back under the lights').waitFor();
});

defineScreen('report-detail', async (app) => {
  await app.openAsSeedOwner('/reports');
  await app.pressButton(/^Tailing reds/);
  await app.findText('What worked').waitFor();
});

defineScreen('report-feed-photo', async (app) => {
  await app.openAsSeedOwner(`/feed/${await getSeedReportId()}`);
  await app.pressButton('Photo 2 of 2');
  await app.findText('Photo 2 of 2').waitFor();
});

defineScreen('reports-no-matches', async (app) => {
  await app.openAsSeedOwner('/reports');
  await app.pressButton('Search');
  await app.fillFields({ 'Search reports': 'marlin' });
  await app.findText('No matches').waitFor();
});

defineScreen('reports-revised', async (app) => {
  await openRevisedReport(app);
  await app.pressButton('Back');
  await app.findText('Changes not live').waitFor();
});

defineScreen('reports-feed-long-names', openFeedWithLongNames);

defineScreen('report-feed-long-names', async (app) => {
  await openFeedWithLongNames(app);
  await app.findText(LONG_NAMES.business).click();
  await app.findButton('Share').waitFor();
});

defineScreen('report-detail-end', async (app) => {
  await openSeedReport(app);
  await app.findButton('Photo 2 of 2').scrollIntoViewIfNeeded();
});

defineScreen('report-detail-revised', openRevisedReport);

defineScreen('report-options', async (app) => {
  await openSeedReport(app);
  await app.pressButton('Report options');
  await app.findButton('Copy link').waitFor();
});

defineScreen('report-delete', async (app) => {
  await openSeedReport(app);
  await app.pressButton('Report options');
  await app.pressButton('Delete report');
  await app.findText('Delete this report?').waitFor();
});

defineQueryStates('reports', 'reports*', (app) => app.openAsSeedOwner('/reports'));

defineQueryStates('report-detail', 'reports/*', openSeedReport);

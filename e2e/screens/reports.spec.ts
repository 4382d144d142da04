import { callApi, createOwnerFixture, getSeedAccount } from '../support/api';
import { defineScreen } from '../support/defineScreen';

defineScreen('reports', async (app) => {
  const { items } = await callApi(await getSeedAccount('sam'), 'GET', '/reports?status=published');
  await app.openAsSeedOwner(`/reports?liveReportId=${items[0].id}`);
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
  const { items } = await callApi(await getSeedAccount('sam'), 'GET', '/reports?status=published');
  await app.openAsSeedOwner(`/feed/${items[0].id}`);
  await app.pressButton('Photo 2 of 2');
  await app.findText('2 of 2').waitFor();
});

defineScreen('report-editor', async (app) => {
  await app.openAsSeedOwner('/reports?view=drafts');
  await app.pressButton(/^Trout on topwater/);
  await app.findText('three strikes').waitFor();
});

defineScreen('report-editor-invalid', async (app) => {
  await app.openAsSeedOwner('/report-editor');
  await app.pressButton('Publish');
  await app.findText('Give your report a title.').waitFor();
});

defineScreen('report-editor-species', async (app) => {
  await app.openAsSeedOwner('/reports?view=drafts');
  await app.pressButton(/^Trout on topwater/);
  await app.pressButton(/Add species$/);
  await app.findButton('Add Redfish').waitFor();
});

import { createOwnerFixture } from '../support/api';
import { createFailingFeedFixture, createRevokedGoogleFixture } from '../support/calendars';
import { defineQueryStates } from '../support/defineQueryStates';
import { defineScreen } from '../support/defineScreen';

const PATH = '/calendar-connections';

defineScreen('connections', async (app) => {
  await app.openAsSeedOwner(PATH);
  await app.findText('Tournaments').waitFor();
});

defineScreen('connections-export', async (app) => {
  await app.openAsSeedOwner(PATH);
  await app.findText('Tournaments').waitFor();
  await app.findButton('Copy link').scrollIntoViewIfNeeded();
});

defineScreen('connections-empty', async (app) => {
  await app.openAs(await createOwnerFixture(), PATH);
  await app.findButton('Connect Google').waitFor();
});

defineScreen('connections-failing', async (app) => {
  const owner = await createOwnerFixture();
  await createRevokedGoogleFixture(owner);
  await createFailingFeedFixture(owner);
  await app.openAs(owner, PATH);
  await app.findButton('Reconnect Google').waitFor();
  await app.findText(/^That link no longer works/).scrollIntoViewIfNeeded();
});

defineScreen('connections-source', async (app) => {
  await app.openAsSeedOwner(PATH);
  await app.pressButton(/^FishingBooker/);
  await app.findButton('Remove calendar').waitFor();
});

defineScreen('connections-feed-editor-invalid', async (app) => {
  await app.openAs(await createOwnerFixture(), PATH);
  await app.pressButton(/^Add a calendar link/);
  await app.fillFields({ 'Calendar link': 'my calendar', Name: 'Lodge' });
  await app.pressButton('Add calendar');
  await app.findText(/^That doesn’t look like a calendar link/).waitFor();
});

defineScreen('connections-calendar-warning', async (app) => {
  const owner = await createOwnerFixture();
  await createFailingFeedFixture(owner);
  await app.openAs(owner, '/calendar');
  await app.findButton('Block time').waitFor();
  await app.findButton('Fix calendar sync').waitFor();
});

defineQueryStates('connections', 'calendar-sources', (app) => app.openAsSeedOwner(PATH));

defineScreen('connections-long-names', async (app) => {
  const owner = await createOwnerFixture();
  await createFailingFeedFixture(owner, 'Ten Thousand Islands Lodge Reservations Desk');
  await app.openAs(owner, PATH);
  await app.findButton('Connect Google').waitFor();
});

defineScreen('connections-disconnect', async (app) => {
  await app.openAsSeedOwner(PATH);
  await app.pressButton('Disconnect');
  await app.findText('Disconnect Google?').waitFor();
});

import { callApi, createBusinessFixture, createOwnerFixture } from '../support/api';
import { expect, test } from '../support/fixtures';

test('Trip Editor saves values as people type them', async ({ app }) => {
  const owner = await createOwnerFixture();
  await app.openAs(owner);
  await app.pressButton('Add a trip');

  await app.fillFields({
    'Trip name': ' Tarpon Run ',
    Species: 'Tarpon, snook',
    Duration: '5,5',
    'Price per trip': '$1,200.50',
    Deposit: '30%',
  });
  await app.pressButton('Add a time');
  await app.pickDateTime('06:30');
  await app.pressButton('Save trip');
  await app.findButton('Quick Book').waitFor();

  expect(await callApi(owner, 'GET', '/trips')).toMatchObject([
    {
      title: 'Tarpon Run',
      species: ['Tarpon', 'snook'],
      durationHours: 5.5,
      basePrice: 120_050,
      depositPct: 30,
      departureTimes: ['06:30'],
    },
  ]);
});

test('the list shows a trip that was switched off as hidden', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/trips');

  await app.pressButton(/^Half-Day Inshore/);
  await app.toggleSwitch('On your website');
  await app.pressButton('Save trip');

  await expect(app.findText('Hidden from guests')).toBeVisible();
});

test('deleting an edited trip closes its editor without a second question', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/trips');
  await app.pressButton(/^Half-Day Inshore/);

  await app.fillFields({ 'Trip name': 'Tarpon Run' });
  await app.pressButton('Delete trip');
  await app.answerDialog('Delete trip');

  await expect(app.findButton('Add a trip')).toBeVisible();
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.openAs(await createOwnerFixture());
  await app.pressButton('Add a trip');
  await app.fillFields({ 'Trip name': 'Tarpon Run' });

  await app.pressButton('Close');
  await app.answerDialog('Keep editing');

  await expect(app.findField('Trip name')).toHaveValue('Tarpon Run');
});

import { readFile } from 'node:fs/promises';
import { createBookingFixture, createBusinessFixture } from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openInsights(app: AppDriver) {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip, { paymentChoice: 'cash', cashAmount: 12_500 });
  await app.openAs(owner, '/insights');
}

test('a paid booking appears in the chart of trips', async ({ app }) => {
  await openInsights(app);

  await expect(app.findControl('img', 'Half-Day Inshore, 1 booking, $125')).toBeVisible();
});

test('the payments of a year are exported as a CSV file', async ({ app, page }) => {
  await openInsights(app);
  await app.pressButton('Export');
  const download = page.waitForEvent('download');

  await app.pressButton('Export payments');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Cash","Paid","125.00"');
});

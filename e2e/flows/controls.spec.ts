import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function dragSheet(app: AppDriver, distance: number) {
  const heading = app.page.getByRole('dialog').getByRole('heading').first();
  await heading.hover({ position: { x: 0, y: 0 } });
  const { x, y } = (await heading.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x, y + distance, { steps: 10 });
  await app.page.mouse.up();
}

test('closes a sheet that is dragged down', async ({ app, page }) => {
  await app.openAsSeedOwner('/more');
  await app.pressButton('Switch business');

  await dragSheet(app, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('closing a sheet with a changed form', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAsSeedOwner('/team');
    await app.pressButton(/^Alex Moreno/);
    await app.selectOption(/^Mate/);
    await app.pressButton('Close');
  });

  test('keeps the change after Keep editing', async ({ app }) => {
    await app.pressButton('Keep editing');

    await expect(app.findControl('radio', /^Mate/)).toBeChecked();
  });

  test('closes it after Discard', async ({ app, page }) => {
    await app.pressButton('Discard');

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('focuses a field when its suffix is pressed', async ({ app }) => {
  await app.openAsSeedOwner('/trips');
  await app.findText('Sunset Snook').click();

  await app.findText('hours').click();

  await expect(app.findField('Duration')).toBeFocused();
});

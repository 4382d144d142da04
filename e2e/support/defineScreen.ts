import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;

interface ScreenOptions {
  widths?: number[];
  fullPage?: boolean;
}

async function waitForPaint(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top > innerHeight || left > innerWidth;
    }),
  );
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) =>
      requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 300 })),
    );
  });
}

async function saveScreenshots(
  page: Page,
  name: string,
  { widths = [390, 320], fullPage }: ScreenOptions,
) {
  for (const width of widths) {
    await page.setViewportSize({ width, height: 844 });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      const path = join(SCREENSHOT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`);
      await page.screenshot({ path, fullPage, animations: 'disabled' });
    }
  }
}

/** Runs every axe rule in the light theme, and the contrast rule again in the dark theme. */
async function listViolations(page: Page) {
  await waitForPaint(page);
  const lightResults = await new AxeBuilder({ page }).setLegacyMode().analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForPaint(page);
  const darkResults = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules('color-contrast')
    .analyze();
  return [...lightResults.violations, ...darkResults.violations].flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}`),
  );
}

/**
 * Adds a screen state to the catalogue. `openScreen` navigates to it and waits for its content.
 * The `screenshots` project saves pictures of it; the `accessibility` project audits it.
 */
export function defineScreen(
  name: string,
  openScreen: (app: AppDriver) => Promise<unknown>,
  options: ScreenOptions = {},
) {
  test(name, async ({ app, page }, { project }) => {
    await openScreen(app);
    if (project.name === 'screenshots') await saveScreenshots(page, name, options);
    else expect(await listViolations(page)).toEqual([]);
  });
}

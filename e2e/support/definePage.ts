import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { defineScreen } from './defineScreen';
import { SERVER_URL } from './environment';
import { expect } from './fixtures';

const SAMPLES_SCRIPT = join(__dirname, '../../server/dist-dev/dev/samples/print-samples.js');
const WIDTHS = [1440, 390, 320];

let htmlBySampleName: Record<string, string> | undefined;

function getSampleHtml(name: string) {
  htmlBySampleName ??= JSON.parse(
    execFileSync(process.execPath, [SAMPLES_SCRIPT, SERVER_URL], { encoding: 'utf8' }),
  );
  const html = htmlBySampleName?.[name];
  if (!html) throw new Error(`server/dev/samples has no sample named ${name}`);
  return html;
}

/** A screenshot of the full page does not scroll, so it would show lazy images as blank. */
async function loadLazyImages() {
  const images = [...document.images].filter((image) => image.checkVisibility());
  for (const image of images) image.loading = 'eager';
  await Promise.all(images.map((image) => image.decode()));
}

/** Adds a web page to the catalogue, and checks that it fits the narrowest width. */
export function definePage(name: string, openPage: (page: Page) => Promise<unknown>) {
  defineScreen(
    name,
    async ({ page }) => {
      await openPage(page);
      await page.waitForLoadState();
      await page.evaluate(loadLazyImages);
      const width = Math.min(...WIDTHS);
      await page.setViewportSize({ width, height: 844 });
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    },
    { widths: WIDTHS, fullPage: true },
  );
}

/** Adds an email or a page that `server/dev/samples` renders from sample data. */
export function defineSample(name: string) {
  definePage(name, async (page) => {
    const url = `${SERVER_URL}/${name}`;
    const body = getSampleHtml(name);
    await page.route(url, (route) => route.fulfill({ body, contentType: 'text/html' }));
    await page.goto(url);
  });
}

import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';

/** Delays the writes to the API routes that match `glob`, until the returned function is called. */
export async function delayWrites(page: Page, glob: string) {
  const emitter = new EventEmitter();
  const resumption = once(emitter, 'resume');
  await page.route(`**/api/v1/${glob}`, async (route) => {
    if (route.request().method() !== 'GET') await resumption;
    await route.fallback();
  });
  return () => emitter.emit('resume');
}

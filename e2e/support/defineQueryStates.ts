import type { AppDriver } from './AppDriver';
import { defineScreen } from './defineScreen';

/**
 * Adds the loading, error and offline states of a screen to the catalogue. `routeGlob` matches the
 * API route that the screen shows. `openScreen` navigates to it without waiting for its content.
 */
export function defineQueryStates(
  name: string,
  routeGlob: string,
  openScreen: (app: AppDriver) => Promise<unknown>,
) {
  defineScreen(`${name}-loading`, async (app) => {
    await app.stallRequests(routeGlob);
    await openScreen(app);
    await app.findControl('progressbar', 'Loading').waitFor();
  });

  defineScreen(`${name}-error`, async (app) => {
    await app.failRequests(routeGlob);
    await openScreen(app);
    await app.findButton('Retry').waitFor();
  });

  defineScreen(`${name}-offline`, async (app) => {
    await Promise.all([app.page.waitForResponse(`**/api/v1/${routeGlob}`), openScreen(app)]);
    await app.findControl('progressbar', 'Loading').waitFor({ state: 'hidden' });
    await app.goOffline();
    await app.findText(/^No signal/).waitFor();
  });
}

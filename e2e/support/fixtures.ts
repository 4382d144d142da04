import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

const PHONE_INSETS = { top: 47, bottom: 34 };

/** Provides `app`, and fails a test in which the page logs an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser logs every refused request, including those that a test provokes.
      const isRequestFailure = /^(Failed to load resource|WebSocket connection)/.test(
        message.text(),
      );
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });

    await provideFixture(new AppDriver(page));

    expect(errors).toEqual([]);
  },
});

export { expect };

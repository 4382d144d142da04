import { defineConfig } from '@playwright/test';
import { findChromium, PREVIEW_PORT, PREVIEW_URL, SERVER_URL } from './support/environment';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'serverUrl', value: SERVER_URL }] }],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'accessibility', testDir: 'screens' },
    { name: 'screenshots', testDir: 'screens', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'npm run start:e2e',
      cwd: '../server',
      url: `${SERVER_URL}/api/v1/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: `npm run export:preview --workspace mobile && npx sirv mobile/dev/dist --single --quiet --port ${PREVIEW_PORT}`,
      cwd: '..',
      env: { PORT: String(PREVIEW_PORT) },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});

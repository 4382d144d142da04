import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'reflect-metadata',
    execArgv: ['--import', new URL('test/support/register-worker-loader.js', import.meta.url).href],
    // Each worker opens up to 20 connections; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Each file has its own app and database, so files can share the loaded modules.
    isolate: false,
    unstubEnvs: true,
    chaiConfig: { truncateThreshold: 120 },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ConsoleLogger } from '@nestjs/common';
import sql from 'sql-template-tag';
import { afterAll, vi } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/databases.js';
import { createDevOptions } from '../../dev/dev-options.js';
import type { AppOptions } from '../../src/common/config/app-options.js';
import { Database } from '../../src/common/database/database.js';
import { createApp } from '../../src/create-app.js';
import { createApiClient } from './api-client.js';
import { TEMPLATE_DATABASE_URL } from './global-setup.js';
import { startMailSink } from './mail-sink.js';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

interface TestAppOverrides {
  environment?: NodeJS.ProcessEnv;
  options?: Partial<AppOptions>;
}

/** Starts the server on its own database and mail sink. Call it at the top level of a test file. */
export async function createTestApp(overrides: TestAppOverrides = {}) {
  const databaseUrl = getSiblingDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfAbsent(databaseUrl, TEMPLATE_DATABASE_URL);
  const mailSink = await startMailSink();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'skiffbook-media-'));
  const options = createDevOptions({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.url,
    MEDIA_DIRECTORY: mediaDirectory,
    INBOUND_SMTP_PORT: '0',
    ...overrides.environment,
  });
  const nestApp = await createApp(
    { ...options, ...overrides.options },
    new ConsoleLogger({ logLevels: ['error'] }),
  );
  await nestApp.listen(0, '127.0.0.1');

  afterAll(async () => {
    await nestApp.close();
    await mailSink.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  const url = await nestApp.getUrl();
  const database = nestApp.get(Database);
  const countDueJobs = () =>
    database.executeStatement(sql`
      SELECT FROM graphile_worker.jobs
      WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);

  return {
    url,
    nestApp,
    config: options.config,
    database,
    mailSink,
    anonymousApi: createApiClient(url),
    /** Resolves when no job is running or due. */
    waitForJobs: () => vi.waitUntil(async () => (await countDueJobs()) === 0, { timeout: 30_000 }),
  };
}

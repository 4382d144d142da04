import { rm } from 'node:fs/promises';
import { resolvePackagePath } from '../src/common/config/resolve-package-path.js';
import { exitWithStartupFailure } from '../src/common/errors/startup-error.js';
import { dropDatabase, getSiblingDatabaseUrl } from './databases.js';
import { startDevServer } from './start-dev-server.js';

/** Runs the dev server for end-to-end tests, on a freshly seeded database of their own. */
async function bootstrap(): Promise<void> {
  const databaseUrl = getSiblingDatabaseUrl('e2e');
  await dropDatabase(databaseUrl);
  const mediaDirectory = resolvePackagePath('.media/e2e');
  await rm(mediaDirectory, { recursive: true, force: true });
  await startDevServer({
    ...process.env,
    PORT: process.env.E2E_PORT ?? '3100',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
}

await bootstrap().catch(exitWithStartupFailure);

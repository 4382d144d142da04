import { exitWithStartupFailure } from '../src/common/errors/startup-error.js';
import { dropDatabase, getSiblingDatabaseUrl } from './databases.js';
import { startDevServer } from './start-dev-server.js';

/** Runs the dev server for end-to-end tests, on a freshly seeded database of their own. */
async function bootstrap(): Promise<void> {
  const databaseUrl = getSiblingDatabaseUrl('e2e');
  await dropDatabase(databaseUrl);
  await startDevServer({ ...process.env, DATABASE_URL: databaseUrl });
}

await bootstrap().catch(exitWithStartupFailure);

import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/databases.js';
import { runMigrations } from '../../src/common/database/run-migrations.js';
import { exitWithStartupFailure } from '../../src/common/errors/startup-error.js';

export const TEMPLATE_DATABASE_URL = getSiblingDatabaseUrl('test_template');

async function createTemplateDatabase() {
  await dropDatabase(TEMPLATE_DATABASE_URL);
  await createDatabaseIfAbsent(TEMPLATE_DATABASE_URL);
  await runMigrations(TEMPLATE_DATABASE_URL);
  await migrateJobQueue({
    connectionString: TEMPLATE_DATABASE_URL,
    logger: new Logger(() => () => undefined),
  });
}

export function setup() {
  return createTemplateDatabase().catch(exitWithStartupFailure);
}

export function teardown() {
  return dropDatabase(TEMPLATE_DATABASE_URL);
}

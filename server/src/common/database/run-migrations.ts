import { runner } from 'node-pg-migrate';
import { resolvePackagePath } from '../config/resolve-package-path.js';
import { connectClient } from './connect-client.js';

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: resolvePackagePath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}

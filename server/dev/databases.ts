import pg from 'pg';
import { connectClient } from '../src/common/database/connect-client.js';
import { StartupError } from '../src/common/errors/startup-error.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/skiffbook_dev';

const INSUFFICIENT_PRIVILEGE = '42501';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns the URL of a database beside the dev database, such as `skiffbook_dev_e2e`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  return replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_${suffix}`);
}

/** Runs a statement in the server's maintenance database, and returns its row count. */
async function runAdminStatement(databaseUrl: string, statement: string): Promise<number> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return (await client.query(statement)).rowCount ?? 0;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError(`${error.message}: the role in DATABASE_URL needs CREATEDB.`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const lookup = `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`;
  if ((await runAdminStatement(databaseUrl, lookup)) > 0) return;

  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template1';
  await runAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

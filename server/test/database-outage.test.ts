import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import pg from 'pg';
import sql from 'sql-template-tag';
import { expect, it, onTestFinished } from 'vitest';
import { runMigrations } from '../src/common/database/run-migrations.js';
import { toApiError } from '../src/common/errors/to-api-error.js';
import { createTestApp } from './support/test-app.js';

const app = await createTestApp();

/** Starts a server that drops every connection. */
async function startFailingDatabase() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, url: `postgres://user:secret@127.0.0.1:${port}/skiffbook` };
}

function getStatus(error: unknown) {
  return toApiError(error).getStatus();
}

it('names the address and DATABASE_URL when the database does not answer at start-up', async () => {
  const { port, url } = await startFailingDatabase();

  await expect(runMigrations(url)).rejects.toThrow(
    new RegExp(`^Cannot connect to PostgreSQL at 127.0.0.1:${port} .* set DATABASE_URL`),
  );
});

it('maps a failed connection attempt to 503', async () => {
  const { url } = await startFailingDatabase();

  expect(await new pg.Client(url).connect().catch(getStatus)).toBe(503);
});

it('maps a connection that ends inside a transaction to 503', async () => {
  const transaction = app.database.runInTransaction(() =>
    app.database.executeStatement(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
  );

  expect(await transaction.catch(getStatus)).toBe(503);
});

it('maps an invalid statement to 500', async () => {
  expect(await app.database.executeStatement(sql`SELECT unknown_column`).catch(getStatus)).toBe(
    500,
  );
});

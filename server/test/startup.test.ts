import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { runMigrations } from '../src/common/database/run-migrations.js';

it('names the address and DATABASE_URL when the database does not answer', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const startup = runMigrations(`postgres://user:secret@127.0.0.1:${port}/skiffbook`);

  await expect(startup).rejects.toThrow(
    new RegExp(`^Cannot connect to PostgreSQL at 127.0.0.1:${port} .* set DATABASE_URL`),
  );
});

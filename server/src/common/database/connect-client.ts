import pg from 'pg';
import { StartupError } from '../errors/startup-error.js';

/** Opens one connection at start-up, or fails with a message that says what to check. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
    );
  }
}

import { runner } from 'node-pg-migrate';
import { afterAll, expect, it } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/databases.js';
import { resolvePackagePath } from '../../src/common/config/resolve-package-path.js';
import { connectClient } from '../../src/common/database/connect-client.js';
import { runMigrations } from '../../src/common/database/run-migrations.js';

const DATABASE_URL = getSiblingDatabaseUrl('test_search_backfill');
const EARLIER_MIGRATION_COUNT = 13;

await dropDatabase(DATABASE_URL);
await createDatabaseIfAbsent(DATABASE_URL);
const client = await connectClient(DATABASE_URL);
afterAll(async () => {
  await client.end();
  await dropDatabase(DATABASE_URL);
});

await runner({
  dbClient: client,
  dir: resolvePackagePath('migrations'),
  direction: 'up',
  migrationsTable: 'migrations',
  count: EARLIER_MIGRATION_COUNT,
  log: () => undefined,
});
await client.query(`
  INSERT INTO users (email, display_name, password_hash) VALUES ('sam@example.com', 'Sam', '');
  INSERT INTO businesses (name, slug, time_zone, currency, currency_exponent, home_waters)
  VALUES ('Skiffs', 'skiffs', 'UTC', 'USD', 2, 'Kenai');
  INSERT INTO guests (business_id, name, phone) SELECT id, 'José', '555-0142' FROM businesses;
  INSERT INTO messages (business_id, guest_id, direction, body, delivery_status)
  SELECT business_id, id, 'in', 'Which ramp?', 'sent' FROM guests;
  INSERT INTO reports
    (id, business_id, author_id, title, date, status, targets, published_at, search_text)
  SELECT gen_random_uuid(), businesses.id, users.id, 'Coho', now(), 'published', '{feed}', now(), 'coho'
  FROM businesses, users`);
await runMigrations(DATABASE_URL);

it.each([
  ['guests', "search_text = E'jose\\n\\n5550142'"],
  ['messages', "search_words @@ to_search_query('ramp', business_id::text)"],
  ['feed_entries', "search_words @@ to_search_query('coho kenai')"],
])('makes rows stored earlier searchable in %s', async (table, condition) => {
  const { rowCount } = await client.query(`SELECT FROM ${table} WHERE ${condition}`);

  expect(rowCount).toBe(1);
});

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

const DATABASE_URL = getSiblingDatabaseUrl('test_backfill');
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
  INSERT INTO memberships (business_id, user_id, role)
  SELECT businesses.id, users.id, 'owner' FROM businesses, users;
  INSERT INTO guests (business_id, name, phone) SELECT id, 'José', '555-0142' FROM businesses;
  INSERT INTO messages (business_id, guest_id, direction, body, delivery_status)
  SELECT business_id, id, 'in', 'Which ramp?', 'sent' FROM guests;
  INSERT INTO reports
    (id, business_id, author_id, title, date, status, targets, published_at, search_text)
  SELECT gen_random_uuid(), businesses.id, users.id, 'Coho', now(), 'published', '{feed}', now(), 'coho'
  FROM businesses, users;
  INSERT INTO trips (business_id, title, species, duration_hours, capacity, base_price,
    extra_guest_price, deposit_pct, description, active)
  SELECT id, 'Float', '{Coho}', 4, 4, 400, 0, 25, '', true FROM businesses;
  INSERT INTO bookings (id, business_id, trip_id, guest_id, assigned_user_id, start_at, end_at,
    party_size, base_price, extra_guest_price, deposit_pct, total_price, deposit_due, source, status)
  SELECT gen_random_uuid(), trips.business_id, trips.id, guests.id, users.id, now(),
    now() + interval '4 hours', 2, 400, 0, 25, 400, 100, 'app_quick', 'confirmed'
  FROM trips, guests, users;
  INSERT INTO payments (id, business_id, booking_id, amount, method, status)
  SELECT gen_random_uuid(), business_id, id, 100, 'cash', 'paid' FROM bookings;
  INSERT INTO conflict_alerts (business_id, booking_id, start_at, end_at, dismissed)
  SELECT business_id, id, start_at, end_at, true FROM bookings`);
await runMigrations(DATABASE_URL);

it.each([
  ['guests', "search_text = E'jose\\n\\n5550142'"],
  ['messages', "search_words @@ to_search_query('ramp', business_id::text)"],
  ['feed_entries', "search_words @@ to_search_query('coho kenai')"],
  ['payments', 'trip_id = (SELECT id FROM trips)'],
  ['conflict_alerts', 'dismissed_by = ARRAY(SELECT id FROM users)'],
])('backfills the existing row of %s', async (table, condition) => {
  const { rowCount } = await client.query(`SELECT FROM ${table} WHERE ${condition}`);

  expect(rowCount).toBe(1);
});

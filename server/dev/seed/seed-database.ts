import type { INestApplicationContext } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../src/common/database/database.js';
import { seedBlocks } from './seed-blocks.js';
import { seedBookings } from './seed-bookings.js';
import { seedBusiness } from './seed-business.js';
import { seedTrips } from './seed-trips.js';

/** Fills a database without users with a sample charter business, dated relative to today. */
export async function seedEmptyDatabase(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  const userCount = await database.executeStatement(sql`SELECT FROM users LIMIT 1`);
  if (userCount > 0) return;

  await database.runInTransaction(async () => {
    const context = await seedBusiness(app);
    const trips = await seedTrips(context);
    await seedBookings(context, trips);
    await seedBlocks(context);
  });
}

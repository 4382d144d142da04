import type { INestApplicationContext } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../src/common/database/database.js';
import { seedAvailability } from './seed-availability.js';
import { seedBlocks } from './seed-blocks.js';
import { seedBookings } from './seed-bookings.js';
import { seedBusiness } from './seed-business.js';
import { seedCalendarSources } from './seed-calendar-sources.js';
import { seedMessages } from './seed-messages.js';
import { seedPaymentSetup } from './seed-payment-setup.js';
import { seedPhotos } from './seed-photos.js';
import { seedReports } from './seed-reports.js';
import { seedReviews } from './seed-reviews.js';
import { seedTeam } from './seed-team.js';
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
    await seedAvailability(context);
    await seedPaymentSetup(context);
    await seedPhotos(context);
    await seedReports(context);
    await seedCalendarSources(context);
    await seedMessages(context);
    await seedReviews(context);
    await seedTeam(context);
  });
}

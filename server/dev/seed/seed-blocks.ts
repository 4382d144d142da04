import sql from 'sql-template-tag';
import { ConflictsService } from '../../src/conflicts/conflicts.service.js';
import { getSeedInstant, type SeedContext } from './seed-context.js';

/** Two days off, and an appointment that overlaps Chris Albright's trip. */
export async function seedBlocks({ app, database, owner }: SeedContext): Promise<void> {
  await database.executeStatement(sql`
    INSERT INTO blocks (business_id, user_id, start_at, end_at, reason)
    VALUES
      (${owner.businessId}, NULL,
        ${getSeedInstant(11, '00:00')}, ${getSeedInstant(13, '00:00')}, 'Engine service'),
      (${owner.businessId}, ${owner.userId},
        ${getSeedInstant(4, '14:00')}, ${getSeedInstant(4, '16:30')}, 'Dentist')`);
  await app.get(ConflictsService).raiseAlerts(owner.userId, owner.userId);
}

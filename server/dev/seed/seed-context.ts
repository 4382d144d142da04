import type { INestApplicationContext } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../src/common/access/member.js';
import type { Database } from '../../src/common/database/database.js';

export const SEED_TIME_ZONE = 'America/New_York';

export interface SeedContext {
  app: INestApplicationContext;
  database: Database;
  owner: Member;
  guideUserId: string;
  mateUserId: string;
}

/** The instant of a local time of day, `dayOffset` days from today. */
export function getSeedInstant(dayOffset: number, time: string): Sql {
  const date = sql`(now() AT TIME ZONE ${SEED_TIME_ZONE})::date + ${dayOffset}::integer`;
  return sql`((${date} + ${time}::time) AT TIME ZONE ${SEED_TIME_ZONE})`;
}

/** The local date `dayOffset` days from today. */
export function getSeedDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: SEED_TIME_ZONE });
  return new Date(Date.parse(today) + dayOffset * millisecondsInDay).toISOString().slice(0, 10);
}

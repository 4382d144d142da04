import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database.js';
import { BadRequestError } from '../errors/api-error.js';

interface ResolvedTime {
  instant: string;
  isSkipped: boolean;
}

export class SkippedLocalTimeError extends BadRequestError {
  constructor(localTime: string, timeZone: string) {
    super(
      'SKIPPED_LOCAL_TIME',
      `Local time ${localTime} does not exist in ${timeZone}: daylight saving skips it`,
    );
  }
}

/** Converts local times in PostgreSQL, the single source of time zone data for the schedule. */
@Injectable()
export class LocalTimeService {
  constructor(private readonly database: Database) {}

  /** Returns the UTC instant. An ambiguous time is standard time; a skipped time is a 400. */
  async resolveLocalTime(localTime: string, timeZone: string): Promise<string> {
    const { instant, isSkipped } = await this.convertLocalTime(localTime, timeZone);
    if (isSkipped) throw new SkippedLocalTimeError(localTime, timeZone);
    return instant;
  }

  /** Like `resolveLocalTime`, but 00:00 always means the start of its day, even where it is skipped. */
  async resolveRangeBound(localTime: string, timeZone: string): Promise<string> {
    if (!localTime.endsWith('T00:00')) return this.resolveLocalTime(localTime, timeZone);
    return (await this.convertLocalTime(localTime, timeZone)).instant;
  }

  private convertLocalTime(localTime: string, timeZone: string): Promise<ResolvedTime> {
    return this.database.queryRow(sql`
      SELECT instant, instant AT TIME ZONE ${timeZone} <> ${localTime}::timestamp AS "isSkipped"
      FROM timezone(${timeZone}::text, ${localTime}::timestamp) AS instant`);
  }
}

import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Actor } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { ConflictDto } from './dto/conflict.dto.js';
import { selectConflicts } from './select-conflicts.js';

export interface ConflictQuery {
  /** Excluded from the result, because a booking does not conflict with itself. */
  bookingId: string;
  userIds: string[];
  start: string;
  end: string;
}

@Injectable()
export class ConflictsRepository {
  constructor(private readonly database: Database) {}

  async findConflicts(actor: Actor, query: ConflictQuery): Promise<ConflictDto[]> {
    const rows = await this.database.queryRows<{ conflict: ConflictDto }>(sql`
      ${selectConflicts(actor, {
        bookingId: sql`${query.bookingId}::uuid`,
        businessId: sql`${actor.businessId}::uuid`,
        userIds: sql`${query.userIds}::uuid[]`,
        start: sql`${query.start}::timestamptz`,
        end: sql`${query.end}::timestamptz`,
      })}
      ORDER BY start_at`);
    return rows.map((row) => row.conflict);
  }
}

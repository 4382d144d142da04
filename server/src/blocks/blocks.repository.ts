import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { convertDatesToSqlRange } from '../common/time/date-range.js';
import type { BlockDto } from './dto/block.dto.js';

export type BlockRow = Omit<BlockDto, 'editable'>;
export type BlockFields = Pick<BlockDto, 'userId' | 'start' | 'end' | 'reason'>;

function listBlockColumns({ timeZone }: Member): Sql {
  return sql`
    id, business_id AS "businessId", user_id AS "userId", start_at AS start, end_at AS end, reason,
    start_at AT TIME ZONE ${timeZone} AS "localStart", end_at AT TIME ZONE ${timeZone} AS "localEnd"`;
}

function matchVisibleBlocks(member: Member): Sql {
  return sql`business_id = ${member.businessId} AND (
    ${hasPermission(member, 'viewAllBookings')} OR user_id IS NULL OR user_id = ${member.userId}
  )`;
}

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  listBlocks(member: Member, dates: DateRangeQueryDto): Promise<BlockRow[]> {
    const { start, end } = convertDatesToSqlRange(dates, member.timeZone);
    return this.database.queryRows(sql`
      SELECT ${listBlockColumns(member)} FROM blocks
      WHERE ${matchVisibleBlocks(member)} AND end_at > ${start} AND start_at < ${end}
      ORDER BY start_at, id`);
  }

  findBlock(member: Member, blockId: string): Promise<BlockRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${listBlockColumns(member)} FROM blocks
      WHERE id = ${blockId} AND ${matchVisibleBlocks(member)}`);
  }

  /** Locks the active members whom a block covers, in id order. Returns whether there are any. */
  async lockCoveredUsers(businessId: string, userId: string | null): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      SELECT FROM users JOIN memberships membership ON membership.user_id = users.id
      WHERE membership.business_id = ${businessId} AND membership.status = 'active'
        AND (${userId}::uuid IS NULL OR users.id = ${userId})
      ORDER BY users.id
      FOR NO KEY UPDATE OF users`);
    return rowCount > 0;
  }

  insertBlock(member: Member, block: BlockFields): Promise<BlockRow> {
    return this.database.queryRow(sql`
      INSERT INTO blocks (business_id, user_id, start_at, end_at, reason)
      VALUES (${member.businessId}, ${block.userId}, ${block.start}, ${block.end}, ${block.reason})
      RETURNING ${listBlockColumns(member)}`);
  }

  updateBlock(member: Member, blockId: string, block: BlockFields): Promise<BlockRow | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE blocks
      SET user_id = ${block.userId}, start_at = ${block.start}, end_at = ${block.end},
        reason = ${block.reason}
      WHERE id = ${blockId} AND business_id = ${member.businessId}
      RETURNING ${listBlockColumns(member)}`);
  }

  async deleteMemberBlocks(businessId: string, userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM blocks WHERE business_id = ${businessId} AND user_id = ${userId}`);
  }

  async deleteBlock(businessId: string, blockId: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM blocks WHERE id = ${blockId} AND business_id = ${businessId}`);
  }
}

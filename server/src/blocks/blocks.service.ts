import { Injectable } from '@nestjs/common';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { BadRequestError, ForbiddenError, NotFoundError } from '../common/errors/api-error.js';
import { LocalTimeService } from '../common/time/local-time.service.js';
import { ConflictsService } from '../conflicts/conflicts.service.js';
import { type BlockFields, type BlockRow, BlocksRepository } from './blocks.repository.js';
import type { BlockDto, CreateBlockDto, UpdateBlockDto } from './dto/block.dto.js';

function canManageBlocksOf(member: Member, userId: string | null): boolean {
  return userId === member.userId || hasPermission(member, 'manageAllBlocks');
}

function assertCanManageBlocksOf(member: Member, userId: string | null): void {
  if (!canManageBlocksOf(member, userId)) {
    throw new ForbiddenError(`Role ${member.role} may only manage blocks with their own userId`);
  }
}

function toBlockDto(member: Member, row: BlockRow): BlockDto {
  return { ...row, editable: canManageBlocksOf(member, row.userId) };
}

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly blocksRepository: BlocksRepository,
    private readonly conflictsService: ConflictsService,
    private readonly localTimeService: LocalTimeService,
  ) {}

  async listBlocks(member: Member, dates: DateRangeQueryDto): Promise<BlockDto[]> {
    const rows = await this.blocksRepository.listBlocks(member, dates);
    return rows.map((row) => toBlockDto(member, row));
  }

  createBlock(member: Member, request: CreateBlockDto): Promise<BlockDto> {
    return this.saveBlock(member, request, (fields) =>
      this.blocksRepository.insertBlock(member, fields),
    );
  }

  async updateBlock(member: Member, blockId: string, changes: UpdateBlockDto): Promise<BlockDto> {
    const current = await this.getEditableBlock(member, blockId);
    return this.saveBlock(member, { ...current, ...changes }, async (fields) => {
      const row = await this.blocksRepository.updateBlock(member, blockId, fields);
      if (!row) throw new NotFoundError('Block', blockId);
      return row;
    });
  }

  async deleteBlock(member: Member, blockId: string): Promise<void> {
    await this.getEditableBlock(member, blockId);
    await this.blocksRepository.deleteBlock(member.businessId, blockId);
  }

  /** Otherwise a former member's blocks would keep blocking them in their other businesses. */
  removeMemberBlocks(businessId: string, userId: string): Promise<void> {
    return this.blocksRepository.deleteMemberBlocks(businessId, userId);
  }

  private async getEditableBlock(member: Member, blockId: string): Promise<BlockRow> {
    const row = await this.blocksRepository.findBlock(member, blockId);
    if (!row) throw new NotFoundError('Block', blockId);
    assertCanManageBlocksOf(member, row.userId);
    return row;
  }

  /** A block may land on a booking. That raises an alert and cancels nothing. */
  private async saveBlock(
    member: Member,
    request: CreateBlockDto,
    writeBlock: (fields: BlockFields) => Promise<BlockRow>,
  ): Promise<BlockDto> {
    const fields = await this.resolveFields(member, request);
    const userId = fields.userId ?? member.userId;
    return this.database.runInTransaction(async () => {
      // With the lock, a concurrent booking either sees the block or gets an alert.
      const isMember = await this.blocksRepository.lockCoveredUsers(
        member.businessId,
        fields.userId,
      );
      if (!isMember) throw new NotFoundError('Member', userId);
      const row = await writeBlock(fields);
      await this.conflictsService.raiseAlerts(userId, member.userId);
      return toBlockDto(member, row);
    });
  }

  private async resolveFields(member: Member, request: CreateBlockDto): Promise<BlockFields> {
    const { localStart, localEnd, userId = null, reason = null } = request;
    assertCanManageBlocksOf(member, userId);
    const start = await this.localTimeService.resolveRangeBound(localStart, member.timeZone);
    const end = await this.localTimeService.resolveRangeBound(localEnd, member.timeZone);
    if (end <= start) {
      throw new BadRequestError(
        'INVALID_TIME_RANGE',
        `localEnd ${localEnd} must be after localStart ${localStart}`,
      );
    }
    return { userId, start, end, reason };
  }
}

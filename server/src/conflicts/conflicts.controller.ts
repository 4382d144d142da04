import { Controller, HttpCode, HttpStatus, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { ConflictsService } from './conflicts.service.js';

@Controller('api/v1/conflict-alerts')
export class ConflictsController {
  constructor(private readonly conflictsService: ConflictsService) {}

  /** Removes the alert from the member's Home. The calendar keeps its conflict badge. */
  @Post(':id/dismiss')
  @HttpCode(HttpStatus.NO_CONTENT)
  dismissConflictAlert(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.conflictsService.dismissAlert(member, id);
  }
}

import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { AssignmentsService } from './assignments.service.js';
import { UpdateAccessDto } from './dto/access.dto.js';
import { MemberConflictsDto, MemberConflictsQueryDto } from './dto/member-conflicts.dto.js';
import { MemberDto } from './dto/member.dto.js';
import { MembersService } from './members.service.js';

@Controller('api/v1/members')
export class MembersController {
  constructor(
    private readonly assignmentsService: AssignmentsService,
    private readonly membersService: MembersService,
  ) {}

  /** Lists the active members: the owner, then guides, then mates. */
  @Get()
  listMembers(@CurrentMember() member: Member): Promise<MemberDto[]> {
    return this.membersService.listMembers(member);
  }

  /** Lists what occupies each active member in a time range, which shows who is free. */
  @Get('conflicts')
  @RequirePermission('manageAllBookings')
  listMemberConflicts(
    @CurrentMember() member: Member,
    @Query() query: MemberConflictsQueryDto,
  ): Promise<MemberConflictsDto[]> {
    return this.assignmentsService.listMemberConflicts(member, query);
  }

  @Patch(':id')
  @RequirePermission('manageTeam')
  updateMember(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateAccessDto,
  ): Promise<MemberDto> {
    return this.membersService.updateMember(member, id, body);
  }

  /** Takes effect on the member's next request. Their bookings stay. */
  @Post(':id/revoke')
  @RequirePermission('manageTeam')
  @HttpCode(HttpStatus.OK)
  revokeMember(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<MemberDto> {
    return this.membersService.revokeMember(member, id);
  }
}

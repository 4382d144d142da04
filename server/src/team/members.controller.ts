import { Controller, Get } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { MemberDto } from './dto/member.dto.js';
import { MembersService } from './members.service.js';

@Controller('api/v1/members')
export class MembersController {
  constructor(private readonly membersService: MembersService) {}

  /** Lists the active members: the owner, then guides, then mates. */
  @Get()
  listMembers(@CurrentMember() member: Member): Promise<MemberDto[]> {
    return this.membersService.listMembers(member);
  }
}

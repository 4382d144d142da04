import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import type { MemberDto } from './dto/member.dto.js';
import { MembersRepository } from './members.repository.js';

@Injectable()
export class MembersService {
  constructor(private readonly membersRepository: MembersRepository) {}

  listMembers(viewer: Member): Promise<MemberDto[]> {
    return this.membersRepository.listMembers(viewer);
  }
}

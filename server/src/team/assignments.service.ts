import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import type { Member } from '../common/access/member.js';
import { LocalTimeService } from '../common/time/local-time.service.js';
import { AssignmentsRepository } from './assignments.repository.js';
import type { MemberConflictsDto, MemberConflictsQueryDto } from './dto/member-conflicts.dto.js';

@Injectable()
export class AssignmentsService {
  constructor(
    private readonly assignmentsRepository: AssignmentsRepository,
    private readonly localTimeService: LocalTimeService,
  ) {}

  async listMemberConflicts(
    viewer: Member,
    { localStart, durationMinutes, bookingId = randomUUID() }: MemberConflictsQueryDto,
  ): Promise<MemberConflictsDto[]> {
    const start = await this.localTimeService.resolveLocalTime(localStart, viewer.timeZone);
    const end = addMinutes(start, durationMinutes).toISOString();
    return this.assignmentsRepository.listMemberConflicts(viewer, { id: bookingId, start, end });
  }
}

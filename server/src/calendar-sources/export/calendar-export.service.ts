import { Injectable } from '@nestjs/common';
import type { Member } from '../../common/access/member.js';
import { PublicUrls } from '../../common/config/public-urls.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { CalendarExportDto } from '../dto/calendar-export.dto.js';
import { CalendarExportRepository } from './calendar-export.repository.js';
import { renderSchedule } from './render-schedule.js';

@Injectable()
export class CalendarExportService {
  constructor(
    private readonly exportRepository: CalendarExportRepository,
    private readonly publicUrls: PublicUrls,
  ) {}

  async getExport(member: Member): Promise<CalendarExportDto> {
    const row = await this.exportRepository.findExport(member);
    if (!row) return { url: null };
    return { url: this.publicUrls.buildUrl(`/api/v1/calendar-export/${row.token}/skiffbook.ics`) };
  }

  async createExport(member: Member): Promise<CalendarExportDto> {
    await this.exportRepository.insertMissingExport(member);
    return this.getExport(member);
  }

  revokeExport(member: Member): Promise<void> {
    return this.exportRepository.deleteExport(member);
  }

  async renderFeed(token: string): Promise<string> {
    const owner = await this.exportRepository.findOwner(token);
    if (!owner) throw new NotFoundError('CalendarExport', 'with this token');
    return renderSchedule(owner.userId, await this.exportRepository.listEntries(owner));
  }
}

import {
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentMember, Public } from '../../common/access/access.decorators.js';
import type { Member } from '../../common/access/member.js';
import { CalendarExportDto } from '../dto/calendar-export.dto.js';
import { CalendarExportService } from './calendar-export.service.js';

@Controller('api/v1/calendar-export')
export class CalendarExportController {
  constructor(private readonly exportService: CalendarExportService) {}

  @Get()
  getCalendarExport(@CurrentMember() member: Member): Promise<CalendarExportDto> {
    return this.exportService.getExport(member);
  }

  /** Creates the member's private URL, or returns the existing one. */
  @Post()
  createCalendarExport(@CurrentMember() member: Member): Promise<CalendarExportDto> {
    return this.exportService.createExport(member);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeCalendarExport(@CurrentMember() member: Member): Promise<void> {
    return this.exportService.revokeExport(member);
  }

  /** The feed that other platforms poll. */
  @Get(':token/skiffbook.ics')
  @Public()
  @Header('Cache-Control', 'no-store')
  @ApiProduces('text/calendar')
  async getCalendarFeed(@Param('token') token: string): Promise<StreamableFile> {
    const feed = await this.exportService.renderFeed(token);
    return new StreamableFile(Buffer.from(feed), { type: 'text/calendar; charset=utf-8' });
  }
}

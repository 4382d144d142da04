import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
  Post,
} from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { CalendarSourcesService } from './calendar-sources.service.js';
import {
  CalendarSourceDto,
  CreateCalendarSourceDto,
  UpdateCalendarSourceDto,
} from './dto/calendar-source.dto.js';

/** Applies to each route that makes the server request another site. */
const SYNC_RATE_LIMIT = { limit: 60, windowMinutes: 15 };

@Controller('api/v1/calendar-sources')
export class CalendarSourcesController {
  constructor(private readonly sourcesService: CalendarSourcesService) {}

  /** Lists the signed-in user's own sources. */
  @Get()
  listCalendarSources(@CurrentMember() member: Member): Promise<CalendarSourceDto[]> {
    return this.sourcesService.listSources(member.userId);
  }

  /** Adds an iCal feed and queues its first sync. */
  @Post()
  @RateLimit(SYNC_RATE_LIMIT)
  createCalendarSource(
    @CurrentMember() member: Member,
    @Body() body: CreateCalendarSourceDto,
  ): Promise<CalendarSourceDto> {
    return this.sourcesService.createFeed(member, body);
  }

  /** Reloads the list of Google calendars, and answers once every enabled source has synced. */
  @Post('sync')
  @RateLimit(SYNC_RATE_LIMIT)
  @HttpCode(HttpStatus.OK)
  syncAllCalendarSources(@CurrentMember() member: Member): Promise<CalendarSourceDto[]> {
    return this.sourcesService.syncAllSources(member);
  }

  /** Answers once the sync has ended. A failed sync is a 200 with `lastError`. */
  @Post(':id/sync')
  @RateLimit(SYNC_RATE_LIMIT)
  @HttpCode(HttpStatus.OK)
  syncCalendarSource(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<CalendarSourceDto> {
    return this.sourcesService.syncSource(member.userId, id);
  }

  @Patch(':id')
  @RateLimit(SYNC_RATE_LIMIT)
  updateCalendarSource(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateCalendarSourceDto,
  ): Promise<CalendarSourceDto> {
    return this.sourcesService.updateSource(member.userId, id, body);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteCalendarSource(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.sourcesService.deleteFeed(member.userId, id);
  }
}

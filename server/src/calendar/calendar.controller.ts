import { Controller, Get, Query } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { CalendarService } from './calendar.service.js';
import { CalendarDto } from './dto/calendar.dto.js';

@Controller('api/v1/calendar')
export class CalendarController {
  constructor(private readonly calendarService: CalendarService) {}

  @Get()
  getCalendar(
    @CurrentMember() member: Member,
    @Query() query: DateRangeQueryDto,
  ): Promise<CalendarDto> {
    return this.calendarService.getCalendar(member, query);
  }
}

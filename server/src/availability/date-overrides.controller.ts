import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { DateOverridesService } from './date-overrides.service.js';
import {
  BookingCountDto,
  DateOverrideDto,
  HoursDateDto,
  OverrideRangeDto,
  SaveDateOverrideDto,
} from './dto/availability.dto.js';

@Controller('api/v1/availability')
@RequirePermission('editOwnHours')
export class DateOverridesController {
  constructor(private readonly overridesService: DateOverridesService) {}

  @Put('overrides/:id')
  saveDateOverride(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: SaveDateOverrideDto,
  ): Promise<DateOverrideDto> {
    return this.overridesService.saveOverride(member, id, body);
  }

  @Delete('overrides/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteDateOverride(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.overridesService.deleteOverride(member, id);
  }

  @Get('booking-count')
  countOverrideBookings(
    @CurrentMember() member: Member,
    @Query() query: OverrideRangeDto,
  ): Promise<BookingCountDto> {
    return this.overridesService.countBookings(member, query);
  }

  @Post('close-date')
  closeDate(@CurrentMember() member: Member, @Body() body: HoursDateDto): Promise<DateOverrideDto> {
    return this.overridesService.closeDate(member, body);
  }

  @Post('reopen-date')
  @HttpCode(HttpStatus.NO_CONTENT)
  reopenDate(@CurrentMember() member: Member, @Body() body: HoursDateDto): Promise<void> {
    return this.overridesService.reopenDate(member, body);
  }
}

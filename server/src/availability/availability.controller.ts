import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { AvailabilityService } from './availability.service.js';
import { AvailabilityDto, HoursTargetDto, SaveAvailabilityDto } from './dto/availability.dto.js';
import { AvailabilityPreviewDto } from './dto/slot.dto.js';
import { SlotsService } from './slots.service.js';

@Controller('api/v1/availability')
@RequirePermission('editOwnHours')
export class AvailabilityController {
  constructor(
    private readonly availabilityService: AvailabilityService,
    private readonly slotsService: SlotsService,
  ) {}

  @Get()
  getAvailability(
    @CurrentMember() member: Member,
    @Query() query: HoursTargetDto,
  ): Promise<AvailabilityDto> {
    return this.availabilityService.getAvailability(member, query.userId);
  }

  @Put()
  saveAvailability(
    @CurrentMember() member: Member,
    @Body() body: SaveAvailabilityDto,
  ): Promise<AvailabilityDto> {
    return this.availabilityService.saveAvailability(member, body);
  }

  @Get('preview')
  getAvailabilityPreview(@CurrentMember() member: Member): Promise<AvailabilityPreviewDto> {
    return this.slotsService.getPreview(member.businessId);
  }
}

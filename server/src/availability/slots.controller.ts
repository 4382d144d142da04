import { Controller, Get, Param, ParseUUIDPipe, Query } from '@nestjs/common';
import { Public } from '../common/access/access.decorators.js';
import { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { SlotListDto } from './dto/slot.dto.js';
import { SlotsService } from './slots.service.js';

@Controller('api/v1/public/trips')
export class SlotsController {
  constructor(private readonly slotsService: SlotsService) {}

  @Get(':id/slots')
  @Public()
  async listSlots(
    @Param('id', ParseUUIDPipe) id: string,
    @Query() query: DateRangeQueryDto,
  ): Promise<SlotListDto> {
    return { slots: await this.slotsService.listSlots(id, query) };
  }
}

import { Controller, Get, Query } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { ExportDto, ExportQueryDto, InsightsDto, InsightsQueryDto } from './dto/insights.dto.js';
import { InsightsService } from './insights.service.js';

@Controller('api/v1/insights')
@RequirePermission('viewInsights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Get()
  getInsights(
    @CurrentMember() member: Member,
    @Query() query: InsightsQueryDto,
  ): Promise<InsightsDto> {
    return this.insightsService.getInsights(member, query.periodDays);
  }

  @Get('export')
  exportYear(@CurrentMember() member: Member, @Query() query: ExportQueryDto): Promise<ExportDto> {
    return this.insightsService.exportYear(member, query);
  }
}

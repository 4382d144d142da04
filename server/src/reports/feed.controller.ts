import { Controller, Get, Param, ParseUUIDPipe, Query } from '@nestjs/common';
import { SessionOnly } from '../common/access/access.decorators.js';
import { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { PublicReportDto, PublicReportPageDto } from './dto/public-report.dto.js';
import { FeedService } from './feed.service.js';

@Controller('api/v1/feed')
@SessionOnly()
export class FeedController {
  constructor(private readonly feedService: FeedService) {}

  /** Lists the feed reports of every business, latest first. `search` also matches the business. */
  @Get()
  listFeedReports(@Query() query: SearchPageQueryDto): Promise<PublicReportPageDto> {
    return this.feedService.listFeedReports(query);
  }

  /** Returns what the report's public page shows. It is not counted as a view. */
  @Get(':id')
  getFeedReport(@Param('id', ParseUUIDPipe) id: string): Promise<PublicReportDto> {
    return this.feedService.getFeedReport(id);
  }
}

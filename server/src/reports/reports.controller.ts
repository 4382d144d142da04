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
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { ListReportsQueryDto } from './dto/list-reports-query.dto.js';
import { ReportDto, ReportPageDto, SpeciesSuggestionsDto } from './dto/report.dto.js';
import { PublishReportDto, SaveReportDto } from './dto/save-report.dto.js';
import { ReportsService } from './reports.service.js';

@Controller('api/v1/reports')
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  /** Lists every report for the owner, and their own for other members. */
  @Get()
  listReports(
    @CurrentMember() member: Member,
    @Query() query: ListReportsQueryDto,
  ): Promise<ReportPageDto> {
    return this.reportsService.listReports(member, query);
  }

  /** Suggests species from earlier reports and from the trips. */
  @Get('species')
  listSpecies(@CurrentMember() member: Member): Promise<SpeciesSuggestionsDto> {
    return this.reportsService.listSpecies(member);
  }

  @Get(':id')
  getReport(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<ReportDto> {
    return this.reportsService.getReport(member, id);
  }

  /** Creates a draft, or replaces a report's content. Changes to a published report go live. */
  @Put(':id')
  saveReport(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: SaveReportDto,
  ): Promise<ReportDto> {
    return this.reportsService.saveReport(member, id, body);
  }

  /** Sets the report live on exactly `targets`. `website` needs the `editWebsite` permission. */
  @Post(':id/publish')
  @HttpCode(HttpStatus.OK)
  publishReport(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: PublishReportDto,
  ): Promise<ReportDto> {
    return this.reportsService.publishReport(member, id, body.targets);
  }

  /** Makes the report a draft again. Its views and shares are kept. */
  @Post(':id/unpublish')
  @HttpCode(HttpStatus.OK)
  unpublishReport(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<ReportDto> {
    return this.reportsService.unpublishReport(member, id);
  }

  /** Counts one use of the share sheet. A draft is a 404. */
  @Post(':id/shares')
  @HttpCode(HttpStatus.NO_CONTENT)
  recordShare(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.reportsService.recordShare(member, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteReport(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.reportsService.deleteReport(member, id);
  }
}

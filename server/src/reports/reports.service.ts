import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { toPhotoImageDto } from '../photos/stored-image.js';
import { assertPublishable } from './assert-publishable.js';
import { convertBodyToBlocks } from './body/convert-body-to-blocks.js';
import { sanitizeBody } from './body/sanitize-body.js';
import type { ListReportsQueryDto } from './dto/list-reports-query.dto.js';
import type {
  ReportDto,
  ReportPageDto,
  ReportSummaryDto,
  ReportTarget,
  SpeciesSuggestionsDto,
} from './dto/report.dto.js';
import type { SaveReportDto } from './dto/save-report.dto.js';
import { PublicReportsService } from './public-reports.service.js';
import { ReportCountsRepository } from './report-counts.repository.js';
import { ReportsRepository, type ReportSummaryRow } from './reports.repository.js';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly publicReportsService: PublicReportsService,
    private readonly publicUrls: PublicUrls,
    private readonly reportsRepository: ReportsRepository,
    private readonly reportCountsRepository: ReportCountsRepository,
  ) {}

  async listReports(member: Member, query: ListReportsQueryDto): Promise<ReportPageDto> {
    const { items, nextCursor } = await this.reportsRepository.listReports(member, query);
    return { items: items.map((row) => this.resolveUrls(row)), nextCursor };
  }

  async getReport(member: Member, reportId: string): Promise<ReportDto> {
    const row = await this.reportsRepository.findReport(member, reportId);
    if (!row) throw new NotFoundError('Report', reportId);
    return { ...this.resolveUrls(row), bodyBlocks: convertBodyToBlocks(row.bodyHtml) };
  }

  async listSpecies(member: Member): Promise<SpeciesSuggestionsDto> {
    return { species: await this.reportsRepository.listSpecies(member) };
  }

  async saveReport(member: Member, reportId: string, request: SaveReportDto): Promise<ReportDto> {
    if ((typeof request.lat === 'number') !== (typeof request.lng === 'number')) {
      throw new BadRequestError('VALIDATION_FAILED', 'lat and lng must be sent together');
    }
    const body = sanitizeBody(request.bodyHtml);

    await this.database.runInTransaction(async () => {
      await this.reportsRepository.insertDraftIfAbsent(member, reportId, request.date);
      const current = await this.reportsRepository.lockReport(member, reportId);
      if (!current) throw new NotFoundError('Report', reportId);

      const targets = [...new Set(request.targets ?? current.targets)];
      const fields = { ...request, ...body, targets };
      if (current.status === 'published') {
        if (request.draftOnly) {
          throw new ConflictError('REPORT_PUBLISHED', `Report ${reportId} is no longer a draft`);
        }
        assertPublishable(member, fields);
      }
      const addedPhotoIds = request.photoIds.filter((id) => !current.photoIds.includes(id));
      const foreignPhoto = await this.reportsRepository.findForeignPhoto(member, addedPhotoIds);
      if (foreignPhoto) throw new NotFoundError('Photo', foreignPhoto.id);
      await this.reportsRepository.updateReport(member.businessId, reportId, fields);
    });
    return this.getReport(member, reportId);
  }

  async publishReport(
    member: Member,
    reportId: string,
    targets: ReportTarget[],
  ): Promise<ReportDto> {
    await this.database.runInTransaction(async () => {
      const current = await this.reportsRepository.lockReport(member, reportId);
      if (!current) throw new NotFoundError('Report', reportId);
      assertPublishable(member, { ...current, targets });
      await this.reportsRepository.markPublished(member.businessId, reportId, [
        ...new Set(targets),
      ]);
    });
    return this.getReport(member, reportId);
  }

  async unpublishReport(member: Member, reportId: string): Promise<ReportDto> {
    await this.reportsRepository.markDraft(member, reportId);
    return this.getReport(member, reportId);
  }

  async deleteReport(member: Member, reportId: string): Promise<void> {
    const deletedCount = await this.reportsRepository.deleteReport(member, reportId);
    if (deletedCount === 0) throw new NotFoundError('Report', reportId);
  }

  /** Any member can share a published report of the business, whoever wrote it. */
  async recordShare(member: Member, reportId: string): Promise<void> {
    const { businessId } = await this.publicReportsService.getPublishedReport(reportId);
    if (businessId !== member.businessId) throw new NotFoundError('Report', reportId);
    await this.reportCountsRepository.addCounts(reportId, { views: 0, shares: 1 });
  }

  private resolveUrls<Row extends ReportSummaryRow>(
    row: Row,
  ): Omit<Row, 'path' | 'photos'> & Pick<ReportSummaryDto, 'url' | 'photos'> {
    const { path, photos, ...fields } = row;
    return {
      ...fields,
      url: row.status === 'published' ? this.publicUrls.buildUrl(path) : null,
      photos: photos.map((image) => toPhotoImageDto(image, this.publicUrls)),
    };
  }
}

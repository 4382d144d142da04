import { Injectable } from '@nestjs/common';
import type { NextOpenDateDto } from '../../availability/dto/slot.dto.js';
import { SlotsService } from '../../availability/slots.service.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { PublicReportsService } from '../../reports/public-reports.service.js';
import type { Guide } from '../guides/guide.js';
import { GuidesService } from '../guides/guides.service.js';
import { LATEST_REPORT_COUNT } from '../reports/latest-reports-section.js';
import { GuideHomeRepository, type HomeContent } from './guide-home.repository.js';

export interface GuideHome {
  guide: Guide;
  content: HomeContent;
  nextOpenDates: NextOpenDateDto[];
  reports: PublicReportSummary[];
}

@Injectable()
export class GuideHomeService {
  constructor(
    private readonly guideHomeRepository: GuideHomeRepository,
    private readonly guidesService: GuidesService,
    private readonly publicReportsService: PublicReportsService,
    private readonly slotsService: SlotsService,
  ) {}

  async getGuideHome(slug: string): Promise<GuideHome> {
    const content = await this.guideHomeRepository.findHome(slug);
    if (!content) throw new NotFoundError('Business', slug);
    const guide = this.guidesService.toGuide(content.guide);
    const [nextOpenDates, reports] = await Promise.all([
      this.slotsService.listNextOpenDates(guide.id),
      guide.hasReports
        ? this.publicReportsService.listWebsiteReports(guide.id, { limit: LATEST_REPORT_COUNT })
        : { items: [] },
    ]);
    return { guide, content, nextOpenDates, reports: reports.items };
  }
}

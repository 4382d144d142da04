import { Injectable } from '@nestjs/common';
import type { NextOpenDateDto } from '../../availability/dto/slot.dto.js';
import { SlotsService } from '../../availability/slots.service.js';
import { createGuestActor } from '../../common/access/create-guest-actor.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { PublicReportsService } from '../../reports/public-reports.service.js';
import type { ReviewDto } from '../../reviews/dto/review.dto.js';
import { ReviewsService } from '../../reviews/reviews.service.js';
import type { Guide } from '../guides/guide.js';
import { GuidesService } from '../guides/guides.service.js';
import { LATEST_REPORT_COUNT } from '../reports/latest-reports-section.js';
import { GuideHomeRepository, type HomeContent } from './guide-home.repository.js';

const LATEST_REVIEW_COUNT = 3;
const EMPTY_PAGE = { items: [] };

export interface GuideHome {
  guide: Guide;
  content: HomeContent;
  nextOpenDates: NextOpenDateDto[];
  reports: PublicReportSummary[];
  reviews: ReviewDto[];
}

@Injectable()
export class GuideHomeService {
  constructor(
    private readonly guideHomeRepository: GuideHomeRepository,
    private readonly guidesService: GuidesService,
    private readonly publicReportsService: PublicReportsService,
    private readonly reviewsService: ReviewsService,
    private readonly slotsService: SlotsService,
  ) {}

  async getGuideHome(slug: string): Promise<GuideHome> {
    const content = await this.guideHomeRepository.findHome(slug);
    if (!content) throw new NotFoundError('Business', slug);
    const guide = this.guidesService.toGuide(content.guide);
    const actor = createGuestActor(guide.id, guide.timeZone);
    const [nextOpenDates, reports, reviews] = await Promise.all([
      this.slotsService.listNextOpenDates(guide.id),
      guide.hasReports
        ? this.publicReportsService.listWebsiteReports(guide.id, { limit: LATEST_REPORT_COUNT })
        : EMPTY_PAGE,
      guide.hasReviews
        ? this.reviewsService.listReviews(actor, { limit: LATEST_REVIEW_COUNT })
        : EMPTY_PAGE,
    ]);
    return { guide, content, nextOpenDates, reports: reports.items, reviews: reviews.items };
  }
}

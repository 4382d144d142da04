import { Injectable } from '@nestjs/common';
import { PublicUrls } from '../../common/config/public-urls.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { Guide } from './guide.js';
import { type GuideRow, GuidesRepository } from './guides.repository.js';

@Injectable()
export class GuidesService {
  constructor(
    private readonly guidesRepository: GuidesRepository,
    private readonly publicUrls: PublicUrls,
  ) {}

  /** The case of `slug` is ignored. An unknown slug is a 404. */
  async getGuideBySlug(slug: string): Promise<Guide> {
    const row = await this.guidesRepository.findGuideBySlug(slug);
    if (!row) throw new NotFoundError('Business', slug);
    return this.toGuide(row);
  }

  async getGuideById(businessId: string): Promise<Guide> {
    return this.toGuide(await this.guidesRepository.getGuideById(businessId));
  }

  toGuide(row: GuideRow): Guide {
    const url = this.publicUrls.buildWebsiteUrl(row.slug);
    return { ...row, url, path: new URL(url).pathname };
  }
}

import { Get, Param } from '@nestjs/common';
import { WebsiteService } from '../../website/website.service.js';
import { GuidesService } from '../guides/guides.service.js';
import { PageController } from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { GalleryPage } from './gallery-page.js';

@PageController('guides/:slug/gallery')
export class GalleryController {
  constructor(
    private readonly guidesService: GuidesService,
    private readonly websiteService: WebsiteService,
  ) {}

  @Get()
  async getGalleryPage(@Param('slug') slug: string): Promise<string> {
    const guide = await this.guidesService.getGuideBySlug(slug);
    const images = await this.websiteService.listGalleryImages(guide.id);
    return renderPage(<GalleryPage guide={guide} images={images} />);
  }
}

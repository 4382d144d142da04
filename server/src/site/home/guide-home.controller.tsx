import { Get, Param } from '@nestjs/common';
import { PageController } from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { GuideHomePage } from './guide-home-page.js';
import { GuideHomeService } from './guide-home.service.js';

@PageController('guides/:slug')
export class GuideHomeController {
  constructor(private readonly guideHomeService: GuideHomeService) {}

  @Get()
  async getHomePage(@Param('slug') slug: string): Promise<string> {
    return renderPage(<GuideHomePage {...await this.guideHomeService.getGuideHome(slug)} />);
  }
}

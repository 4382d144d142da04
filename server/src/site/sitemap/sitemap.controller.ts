import { Get, Header } from '@nestjs/common';
import { PublicUrls } from '../../common/config/public-urls.js';
import { PageController } from '../http/page.decorators.js';
import { SitemapRepository } from './sitemap.repository.js';

@PageController()
export class SitemapController {
  constructor(
    private readonly sitemapRepository: SitemapRepository,
    private readonly publicUrls: PublicUrls,
  ) {}

  @Get('sitemap.xml')
  @Header('Content-Type', 'application/xml')
  @Header('Cache-Control', 'public, max-age=3600')
  async getSitemap(): Promise<string> {
    // A path consists of slugs and UUIDs, so it needs no escaping.
    const paths = await this.sitemapRepository.listPaths();
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">',
      ...paths.map((path) => `<url><loc>${this.publicUrls.buildUrl(path)}</loc></url>`),
      '</urlset>',
    ].join('\n');
  }

  @Get('robots.txt')
  @Header('Content-Type', 'text/plain')
  getRobotsFile(): string {
    return [
      'User-agent: *',
      'Disallow: /api/',
      'Disallow: /bookings/',
      // Each day and month of a trip's calendar is a link to the same page.
      'Disallow: /*?date=',
      'Disallow: /*?month=',
      `Sitemap: ${this.publicUrls.buildUrl('/sitemap.xml')}`,
    ].join('\n');
  }
}

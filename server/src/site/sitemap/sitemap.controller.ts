import { Get, Header, Param } from '@nestjs/common';
import { PublicUrls } from '../../common/config/public-urls.js';
import { NotFoundError } from '../../common/errors/api-error.js';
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
  async getSitemapIndex(): Promise<string> {
    const slugs = await this.sitemapRepository.listSlugs();
    const paths = slugs.map((slug) => `/sitemap-${slug}.xml`);
    return this.renderLocations('sitemapindex', 'sitemap', paths);
  }

  /** It is at the root, because a sitemap may list only addresses under its own directory. */
  @Get('sitemap-:slug.xml')
  @Header('Content-Type', 'application/xml')
  @Header('Cache-Control', 'public, max-age=3600')
  async getGuideSitemap(@Param('slug') slug: string): Promise<string> {
    const paths = await this.sitemapRepository.listGuidePaths(slug);
    if (paths.length === 0) throw new NotFoundError('Business', slug);
    return this.renderLocations('urlset', 'url', paths);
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

  /** A path consists of slugs and UUIDs, so it needs no escaping. */
  private renderLocations(rootTag: string, entryTag: string, paths: string[]): string {
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      `<${rootTag} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
      ...paths.map(
        (path) => `<${entryTag}><loc>${this.publicUrls.buildUrl(path)}</loc></${entryTag}>`,
      ),
      `</${rootTag}>`,
    ].join('\n');
  }
}

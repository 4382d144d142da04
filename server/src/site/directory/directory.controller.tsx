import { Get } from '@nestjs/common';
import { PublicUrls } from '../../common/config/public-urls.js';
import { PublicReportsService } from '../../reports/public-reports.service.js';
import { PAGE_SIZE } from '../components/pager.js';
import { PageController, QueryFields, type TextFields } from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { FeedSection } from '../reports/feed-section.js';
import { DirectoryPage, MAX_SEARCH_LENGTH } from './directory-page.js';
import { DirectoryRepository } from './directory.repository.js';

@PageController()
export class DirectoryController {
  constructor(
    private readonly directoryRepository: DirectoryRepository,
    private readonly publicReportsService: PublicReportsService,
    private readonly publicUrls: PublicUrls,
  ) {}

  /** `after` pages the guides and `cursor` the report feed. A search shows guides only. */
  @Get()
  async getDirectoryPage(
    @QueryFields() { q = '', after = '', cursor }: TextFields,
  ): Promise<string> {
    const search = q.trim().slice(0, MAX_SEARCH_LENGTH);
    const [guides, feed] = await Promise.all([
      this.directoryRepository.listGuides(search, after),
      search ? undefined : this.publicReportsService.listFeedReports({ cursor, limit: PAGE_SIZE }),
    ]);
    return renderPage(
      <DirectoryPage url={this.publicUrls.buildUrl('/')} search={search} guides={guides}>
        {feed && <FeedSection page={feed} cursor={cursor} />}
      </DirectoryPage>,
    );
  }
}

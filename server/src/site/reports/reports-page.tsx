import type { VNode } from 'preact';
import { getCoverPreviewPath } from '../components/cover.js';
import { EmptyState } from '../components/empty-state.js';
import type { Guide } from '../guides/guide.js';
import { GuideLayout } from '../layout/guide-layout.js';
import type { ReportListProps } from './feed-section.js';
import { getReportCover } from './get-report-cover.js';
import { ReportGrid } from './report-grid.js';
import { ReportPager } from './report-pager.js';

export function ReportsPage({ guide, page, cursor }: ReportListProps & { guide: Guide }): VNode {
  const [latestReport] = page.items;
  const metadata = {
    url: `${guide.url}/reports`,
    description: `What is biting, and how we are catching it: fishing reports from ${guide.name}.`,
    imageUrl: latestReport && getCoverPreviewPath(getReportCover(latestReport)),
  };
  return (
    <GuideLayout guide={guide} title="Fishing reports" section="Reports" metadata={metadata}>
      <div id="reports" class="container section stack">
        <div class="stack tight">
          <h1>Fishing reports</h1>
          <p class="muted">{guide.homeWaters}</p>
        </div>
        {latestReport ? (
          <ReportGrid reports={page.items} headingTag="h2" />
        ) : (
          <EmptyState
            scene="redfish"
            title="No reports yet"
            message="The best way to find out what is biting is to come along."
          >
            <a class="button" href={`${guide.path}#trips`}>
              See our trips
            </a>
          </EmptyState>
        )}
        <ReportPager path={`${guide.path}/reports`} cursor={cursor} nextCursor={page.nextCursor} />
      </div>
    </GuideLayout>
  );
}

import type { VNode } from 'preact';
import { buildCoverUrl } from '../assets/cover-source.js';
import { EmptySection } from '../components/empty-section.js';
import { Pager } from '../components/pager.js';
import type { Guide } from '../guides/guide.js';
import { SectionLayout } from '../layout/section-layout.js';
import type { ReportListProps } from './feed-section.js';
import { getReportCover } from './get-report-cover.js';
import { ReportGrid } from './report-grid.js';

export function ReportsPage({ guide, page, cursor }: ReportListProps & { guide: Guide }): VNode {
  const [latestReport] = page.items;
  return (
    <SectionLayout
      guide={guide}
      section="Reports"
      title="Fishing reports"
      description={`What’s biting, straight from ${guide.name}`}
      imageUrl={latestReport && buildCoverUrl(getReportCover(latestReport), guide.url)}
    >
      {latestReport ? (
        <ReportGrid reports={page.items} headingTag="h2" />
      ) : (
        <EmptySection
          guide={guide}
          scene="redfish"
          title="No reports yet"
          message="The best way to find out what’s biting is to come along."
        />
      )}
      <Pager
        name="reports"
        path={`${guide.path}/reports`}
        cursor={cursor}
        nextCursor={page.nextCursor}
      />
    </SectionLayout>
  );
}

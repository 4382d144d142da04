import type { VNode } from 'preact';
import type { Page } from '../../common/database/pagination.js';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { EmptyState } from '../components/empty-state.js';
import { Pager } from '../components/pager.js';
import { Section } from '../components/section.js';
import { ReportGrid } from './report-grid.js';

export interface ReportListProps {
  page: Page<PublicReportSummary>;
  /** The cursor that `page` was loaded with. */
  cursor: string | undefined;
}

export function FeedSection({ page, cursor }: ReportListProps): VNode {
  return (
    <Section id="reports" title="Latest fishing reports">
      {page.items.length > 0 ? (
        <ReportGrid reports={page.items} hasBylines />
      ) : (
        <EmptyState
          scene="redfish"
          title="No reports yet"
          message="Guides post what’s biting here, straight from the dock."
        />
      )}
      <Pager name="reports" path="/" cursor={cursor} nextCursor={page.nextCursor} />
    </Section>
  );
}

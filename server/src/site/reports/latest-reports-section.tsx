import type { VNode } from 'preact';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { Section } from '../components/section.js';
import type { Guide } from '../guides/guide.js';
import { ReportGrid } from './report-grid.js';

export const LATEST_REPORT_COUNT = 3;

interface LatestReportsSectionProps {
  guide: Guide;
  reports: PublicReportSummary[];
}

export function LatestReportsSection({ guide, reports }: LatestReportsSectionProps): VNode | null {
  if (reports.length === 0) return null;
  return (
    <Section
      id="reports"
      title="Latest reports"
      link={{ href: `${guide.path}/reports`, label: 'All reports' }}
    >
      <ReportGrid reports={reports} />
    </Section>
  );
}

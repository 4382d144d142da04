import type { VNode } from 'preact';
import { formatShortDate } from '../../common/format/format-time.js';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { Cover } from '../components/cover.js';
import { getReportCover } from './get-report-cover.js';
import { SpeciesPills } from './species-pills.js';

const MAX_SPECIES_COUNT = 3;

interface ReportGridProps {
  reports: PublicReportSummary[];
  /** Names each report's guide, for a list that mixes several. */
  hasBylines?: boolean;
  headingTag?: 'h2' | 'h3';
}

export function ReportGrid({
  reports,
  hasBylines = false,
  headingTag: Heading = 'h3',
}: ReportGridProps): VNode {
  return (
    <div class="card-grid">
      {reports.map((report) => (
        <article class="card report-card">
          <Cover {...getReportCover(report)} variant="card" />
          <div class="card-body stack tight">
            <time class="caption" dateTime={report.date}>
              {formatShortDate(report.date)}
            </time>
            <Heading class="card-title">
              <a class="card-link" href={report.path}>
                {report.title}
              </a>
            </Heading>
            <p class="report-excerpt">{report.excerpt}</p>
            <SpeciesPills species={report.species.slice(0, MAX_SPECIES_COUNT)} />
          </div>
          {hasBylines && (
            <p class="report-byline">
              <strong>{report.businessName}</strong>
              <span class="muted">{report.homeWaters}</span>
            </p>
          )}
        </article>
      ))}
    </div>
  );
}

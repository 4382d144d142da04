import { calendarOutline, fishOutline, locationOutline, waterOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatFullDate } from '../../common/format/format-time.js';
import type { PublicReport } from '../../reports/public-reports.repository.js';
import { buildCoverUrl } from '../assets/cover-source.js';
import { Fact } from '../components/fact.js';
import { Icon } from '../components/icon.js';
import { PhotoGrid } from '../components/photo-grid.js';
import { ResponsivePhoto } from '../components/responsive-photo.js';
import type { Guide } from '../guides/guide.js';
import type { PageMetadata } from '../layout/document.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { getReportCover } from './get-report-cover.js';

const COVER_SIZES = '(min-width: 780px) 720px, 100vw';

interface ReportPageProps {
  guide: Guide;
  report: PublicReport;
}

function buildMetadata({ guide, report }: ReportPageProps): PageMetadata {
  const imageUrl = buildCoverUrl(getReportCover(report), guide.url);
  return {
    url: new URL(report.path, guide.url).href,
    description: report.excerpt,
    imageUrl,
    type: 'article',
    structuredData: {
      '@type': 'Article',
      headline: report.title,
      image: imageUrl,
      datePublished: report.publishedAt,
      author: { '@type': 'Organization', name: guide.name, url: guide.url },
    },
  };
}

function ReportFacts({ report }: Pick<ReportPageProps, 'report'>): VNode | null {
  const facts = [
    { icon: locationOutline, label: 'Home waters', value: report.homeWaters },
    { icon: waterOutline, label: 'Conditions', value: report.conditions },
    { icon: fishOutline, label: 'Caught', value: report.species.join(', ') },
  ].filter((fact) => fact.value);
  if (facts.length === 0) return null;
  return (
    <div class="card card-body report-facts">
      {facts.map(({ icon, label, value }) => (
        <Fact icon={icon} label={label}>
          {value}
        </Fact>
      ))}
    </div>
  );
}

function BookingInvitation({ guide }: Pick<ReportPageProps, 'guide'>): VNode {
  return (
    <div class="report-booking">
      <div>
        <p class="card-title">Fish with {guide.name}</p>
        <p>Pick a trip and an open date.</p>
      </div>
      <a class="button" href={`${guide.path}#trips`}>
        <Icon icon={calendarOutline} />
        Book a trip
      </a>
    </div>
  );
}

export function ReportPage({ guide, report }: ReportPageProps): VNode {
  const [cover, ...otherPhotos] = report.photos;
  const metadata = buildMetadata({ guide, report });
  return (
    <GuideLayout guide={guide} title={report.title} section="Reports" metadata={metadata}>
      <article class="container narrow section stack report">
        <header class="stack tight">
          <time class="caption" dateTime={report.date}>
            {formatFullDate(report.date)}
          </time>
          <h1>{report.title}</h1>
        </header>
        {cover && (
          <ResponsivePhoto class="report-cover" isEager image={cover} alt="" sizes={COVER_SIZES} />
        )}
        <ReportFacts report={report} />
        {/* `sanitizeBody` produced bodyHtml before it was stored. */}
        <div class="report-body" dangerouslySetInnerHTML={{ __html: report.bodyHtml }} />
        {otherPhotos.length > 0 && <PhotoGrid images={otherPhotos} subject={report.title} />}
        <BookingInvitation guide={guide} />
      </article>
    </GuideLayout>
  );
}

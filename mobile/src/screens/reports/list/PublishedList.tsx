import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import type { PillProps } from '@/components/Pill';
import { PagedList } from '@/components/query/PagedList';
import { Text } from '@/components/Text';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useReports } from '@/services/reportService';
import { useReportDraftState } from '@/stores/reportDraftStore';
import type { ReportSummary } from '@/types/reports';
import { formatCount, joinDetails } from '@/utils/formatText';
import { getDatePart } from '@/utils/localTime';
import { describeTargets, formatReportDate } from '../reportText';
import { EmptyReportList } from './EmptyReportList';
import { ReportCard } from './ReportCard';

const PUBLISHED_PILL: PillProps = { label: 'Published', tone: 'success' };
const REVISION_PILL: PillProps = { label: 'Changes not live', tone: 'warning' };

interface PublishedCardProps {
  report: ReportSummary;
  today: string;
  onPress: () => void;
}

interface PublishedListProps {
  search: string;
  liveReportId: string | undefined;
}

function PublishedCard({ report, today, onPress }: PublishedCardProps): ReactElement {
  const hasRevision = useReportDraftState(report.id) === 'revision';
  return (
    <ReportCard
      report={report}
      pills={hasRevision ? [PUBLISHED_PILL, REVISION_PILL] : [PUBLISHED_PILL]}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {joinDetails(
          formatReportDate(report.date, today),
          formatCount(report.views, 'view'),
          formatCount(report.shares, 'share'),
        )}
      </Text>
    </ReportCard>
  );
}

export function PublishedList({ search, liveReportId }: PublishedListProps): ReactElement {
  const navigation = useNavigation();
  const today = getDatePart(useLocalNow());
  const reportsQuery = useReports('published', search);
  const liveReport = reportsQuery.data?.find((report) => report.id === liveReportId);
  const openReport = (reportId: string): void => navigation.navigate('ReportDetail', { reportId });

  const liveBanner = liveReport && (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="Your report is live"
      message={describeTargets(liveReport.targets)}
      action={{ label: 'View', onPress: () => openReport(liveReport.id) }}
    />
  );
  return (
    <PagedList
      // A new key returns the list to its top, where the banner is.
      key={liveReportId}
      hasFloatingButton
      query={reportsQuery}
      skeletonHeights={[232, 232]}
      subject="your reports"
      header={liveBanner}
      empty={
        <EmptyReportList
          search={search}
          scene="redfish"
          title="Tell people what’s biting"
          message="A few photos and lines from the dock, published to the feed, your website and social in one tap."
        />
      }
      renderItem={(report) => (
        <PublishedCard report={report} today={today} onPress={() => openReport(report.id)} />
      )}
    />
  );
}

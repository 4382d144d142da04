import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import type { PillProps } from '@/components/Pill';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useReports } from '@/services/reportService';
import { useReportDraftState } from '@/stores/reportDraftStore';
import type { ReportSummary } from '@/types/reports';
import { formatCount, joinDetails } from '@/utils/formatText';
import { getDatePart } from '@/utils/localTime';
import { describeTargets, formatReportDate } from '../reportText';
import { ReportCard } from './ReportCard';
import { ReportList, type ReportViewProps } from './ReportList';

const PUBLISHED_PILL: PillProps = { label: 'Published', tone: 'success' };
const REVISION_PILL: PillProps = { label: 'Changes not live', tone: 'warning' };

interface PublishedCardProps {
  report: ReportSummary;
  today: string;
  onPress: () => void;
}

interface PublishedListProps extends ReportViewProps {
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

export function PublishedList({ search, onWrite, liveReportId }: PublishedListProps): ReactElement {
  const navigation = useNavigation();
  const today = getDatePart(useLocalNow());
  const canEditWebsite = usePermission('editWebsite');
  const targetsText = canEditWebsite ? 'the feed, your website and social' : 'the feed and social';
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
    <ReportList
      // A new key returns the list to its top, where the banner is.
      key={liveReportId}
      search={search}
      onWrite={onWrite}
      query={reportsQuery}
      skeletonHeights={[232, 232]}
      subject="your reports"
      header={liveBanner}
      emptyState={{
        scene: 'redfish',
        title: 'Tell people what’s biting',
        message: `A few photos and lines from the dock, published to ${targetsText} in one tap.`,
      }}
      renderItem={(report) => (
        <PublishedCard report={report} today={today} onPress={() => openReport(report.id)} />
      )}
    />
  );
}

import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import type { ScreenProps } from '@/navigation/types';
import { useFeedReport } from '@/services/reportService';
import { openLink } from '@/utils/contactLinks';
import { ReportArticle } from './reading/ReportArticle';
import { useShareReport } from './useShareReport';

export function FeedReportScreen({ route }: ScreenProps<'FeedReport'>): ReactElement {
  const reportQuery = useFeedReport(route.params.reportId);
  const shareReport = useShareReport();

  const header = (
    <ScreenHeader title="Report">
      {reportQuery.data && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => shareReport(reportQuery.data)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <QueryView query={reportQuery} subject="this report" skeletonHeights={[240, 64, 64, 200]}>
          {(report) => (
            <ReportArticle report={report}>
              <ListCard>
                <ListRow
                  leading={<Avatar name={report.businessName} />}
                  title={report.businessName}
                  subtitle={report.homeWaters}
                  trailing={<Icon name="open-outline" />}
                  hasChevron={false}
                  onPress={() => openLink(report.websiteUrl)}
                />
              </ListCard>
            </ReportArticle>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import type { ScreenProps } from '@/navigation/types';
import { useReport } from '@/services/reportService';
import { useReportDraftState } from '@/stores/reportDraftStore';
import type { Report } from '@/types/reports';
import { formatCount, joinDetails } from '@/utils/formatText';
import { ReportArticle } from './reading/ReportArticle';
import { ReportMenu } from './reading/ReportMenu';
import { describeTargets } from './reportText';
import { useShareReport } from './useShareReport';

const TITLE = 'Report';

function ReportDetail({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const shareReport = useShareReport();
  const hasRevision = useReportDraftState(report.id) === 'revision';
  const isPublished = report.status === 'published';
  const openEditor = (): void => navigation.navigate('ReportEditor', { reportId: report.id });

  const header = (
    <ScreenHeader title={TITLE}>
      <ReportMenu report={report} />
    </ScreenHeader>
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button
        label="Edit"
        icon="create-outline"
        variant="outline"
        className="flex-1"
        onPress={openEditor}
      />
      {isPublished && (
        <Button
          label="Share"
          icon="share-outline"
          className="flex-1"
          onPress={() => shareReport(report)}
        />
      )}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {hasRevision && (
          <Banner
            tone="warning"
            title="Your changes aren’t live yet"
            message="They’re saved on this phone."
            action={{ label: 'Finish', onPress: openEditor }}
          />
        )}
        <ReportArticle report={report}>
          <ListCard>
            <ListRow
              leading={<IconWell icon="stats-chart" tone={isPublished ? 'success' : 'neutral'} />}
              title={joinDetails(
                formatCount(report.views, 'view'),
                formatCount(report.shares, 'share'),
              )}
              subtitle={isPublished ? describeTargets(report.targets) : 'Not published'}
            />
          </ListCard>
        </ReportArticle>
      </ScrollBody>
    </Screen>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const reportQuery = useReport(route.params.reportId);
  return (
    <QueryScreen kind="detail" title={TITLE} query={reportQuery} subject="this report">
      {(report) => <ReportDetail report={report} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useFeed } from '@/services/reportService';
import { joinDetails } from '@/utils/formatText';
import { getDatePart } from '@/utils/localTime';
import { formatReportDate } from '../reportText';
import { ReportCard } from './ReportCard';
import { ReportList, type ReportViewProps } from './ReportList';

export function FeedList({ search, onWrite }: ReportViewProps): ReactElement {
  const navigation = useNavigation();
  const today = getDatePart(useLocalNow());
  const feedQuery = useFeed(search);
  return (
    <ReportList
      search={search}
      onWrite={onWrite}
      query={feedQuery}
      skeletonHeights={[310, 310]}
      subject="the feed"
      emptyState={{
        scene: 'offshore',
        title: 'The feed is quiet',
        message: 'Reports from every guide on Skiffbook show up here. Yours could be the first.',
      }}
      renderItem={(report) => (
        <ReportCard
          report={report}
          onPress={() => navigation.navigate('FeedReport', { reportId: report.id })}
        >
          <Text color="textMuted" numberOfLines={2}>
            {report.excerpt}
          </Text>
          <View className="-mb-2">
            <ListRow
              leading={<Avatar name={report.businessName} />}
              title={report.businessName}
              subtitle={joinDetails(formatReportDate(report.date, today), report.homeWaters)}
            />
          </View>
        </ReportCard>
      )}
    />
  );
}

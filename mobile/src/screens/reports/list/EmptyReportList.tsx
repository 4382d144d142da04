import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';

type EmptyReportListProps = Omit<ComponentProps<typeof EmptyState>, 'action'> & { search: string };

export function EmptyReportList({ search, ...emptyState }: EmptyReportListProps): ReactElement {
  const navigation = useNavigation();
  const action = {
    label: 'Write a report',
    onPress: (): void => navigation.navigate('ReportEditor'),
  };
  return search ? (
    <Notice
      icon="search-outline"
      title="No matches"
      message={`Nothing here mentions “${search}”.`}
    />
  ) : (
    <EmptyState {...emptyState} action={action} />
  );
}

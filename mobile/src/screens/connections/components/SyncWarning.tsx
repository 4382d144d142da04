import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { useCalendarSources } from '@/services/calendarSourceService';
import { describeFailures } from '../syncStatus';

interface SyncWarningProps {
  /** Reports only the failures that have lasted an hour, as an alert. */
  isAlert?: boolean;
  className?: string;
}

/** Warns that the user's calendars failed to sync. It renders nothing while they are healthy. */
export function SyncWarning({ isAlert = false, className }: SyncWarningProps): ReactElement | null {
  const navigation = useNavigation();
  const { data: sources = [] } = useCalendarSources();
  const failedSources = sources.filter((source) =>
    isAlert ? source.hasFailureAlert : source.lastError,
  );
  if (failedSources.length === 0) return null;
  return (
    <View className={className}>
      <Banner
        tone={isAlert ? 'danger' : 'warning'}
        icon="sync-circle"
        title={describeFailures(failedSources)}
        message={isAlert ? 'You could be double-booked.' : 'Busy times may be out of date.'}
        action={{
          label: 'Fix',
          accessibilityLabel: 'Fix calendar sync',
          onPress: () => navigation.navigate('CalendarConnections'),
        }}
      />
    </View>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { type CalendarSource, useSyncSources } from '@/services/calendarSourceService';
import { showError, showSuccess, showToast } from '@/utils/feedback';
import { summarizeSync, type SyncSummary } from '../syncStatus';

type Appearance = ComponentProps<typeof IconWell> & { subtitle: string };

const APPEARANCES: Record<SyncSummary['state'], Appearance> = {
  synced: { icon: 'shield-checkmark', tone: 'success', subtitle: 'We check every 15 minutes' },
  syncing: { icon: 'sync', tone: 'info', subtitle: 'Fetching your busy times' },
  failed: { icon: 'warning', tone: 'warning', subtitle: 'Earlier busy times still block bookings' },
  off: { icon: 'pause', tone: 'neutral', subtitle: 'Switch one on to block its busy times' },
};

function showSyncResult(sources: CalendarSource[]): void {
  const { state, text } = summarizeSync(sources, Date.now());
  if (state === 'failed') showToast('error', text);
  else showSuccess('Calendars are up to date');
}

export function SyncStatusCard({ sources }: { sources: CalendarSource[] }): ReactElement {
  const syncSources = useSyncSources();
  const { state, text } = summarizeSync(sources, useNow());
  const { subtitle, ...iconProps } = APPEARANCES[state];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconWell {...iconProps} />
        <View className="flex-1">
          <Text variant="row">{text}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        label="Sync now"
        icon="sync"
        variant="tonal"
        isLoading={syncSources.isPending}
        onPress={() => syncSources.mutateAsync().then(showSyncResult, showError)}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import type { LabelledAction } from '@/components/LinkButton';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { type CalendarSource, useUpdateSource } from '@/services/calendarSourceService';
import { showError } from '@/utils/feedback';
import { describeSource } from '../syncStatus';
import { SourceSheet } from './SourceSheet';

interface SourceRowProps {
  source: CalendarSource;
  /** For an error that the whole section already shows. */
  isErrorHidden?: boolean;
}

export function SourceRow({ source, isErrorHidden = false }: SourceRowProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateSource = useUpdateSource(source.id);
  const pendingChanges = updateSource.isPending ? updateSource.variables : undefined;
  const statusText = describeSource(source, useNow());
  const editAction: LabelledAction = {
    label: 'Edit',
    accessibilityLabel: `Edit the link of ${source.name}`,
    onPress: () => navigation.navigate('FeedEditor', { sourceId: source.id }),
  };
  return (
    <View className="gap-2 py-2.5">
      <View className="flex-row items-center gap-3">
        <Touchable onPress={() => setIsSheetOpen(true)} className="min-h-11 flex-1 justify-center">
          <View className="flex-row items-center gap-1">
            <Text variant="row" numberOfLines={1} className="shrink">
              {source.name}
            </Text>
            <Icon name="chevron-forward" size={15} />
          </View>
          <Text variant="caption" color="textMuted">
            {statusText}
          </Text>
        </Touchable>
        <Switch
          label={source.name}
          isOn={pendingChanges?.enabled ?? source.enabled}
          onChange={(enabled) => updateSource.mutate({ enabled }, { onError: showError })}
        />
      </View>
      {source.lastError !== null && !isErrorHidden && (
        <Banner
          tone="warning"
          icon="warning"
          title="Last sync failed"
          message={source.lastError}
          action={source.kind === 'ical' ? editAction : undefined}
        />
      )}
      {isSheetOpen && (
        <SourceSheet source={source} subtitle={statusText} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

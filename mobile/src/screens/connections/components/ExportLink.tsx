import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { reportOutcome, showError } from '@/utils/feedback';

export function ExportLink({ url }: { url: string }): ReactElement {
  const { shareLink } = useAdapters();
  return (
    <>
      <View className="flex-row items-center gap-2 rounded-control bg-surfaceMuted p-3">
        <Icon name="lock-closed" size={16} />
        <Text selectable variant="caption" numberOfLines={1} className="flex-1">
          {url}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          label="Copy link"
          icon="copy-outline"
          variant="tonal"
          className="flex-1"
          onPress={() => reportOutcome(setStringAsync(url), 'Link copied')}
        />
        <Button
          isCompact
          label="Share"
          icon="share-outline"
          variant="tonal"
          className="flex-1"
          onPress={() => shareLink('My Skiffbook schedule', url).catch(showError)}
        />
      </View>
    </>
  );
}

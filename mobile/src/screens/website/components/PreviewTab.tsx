import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/query/Notice';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';

/** The live website, under an address bar. */
export function PreviewTab({
  hasUnpublishedChanges,
}: {
  hasUnpublishedChanges: boolean;
}): ReactElement {
  const { WebPage } = useAdapters();
  const { websiteUrl } = useBusiness();
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [loadCount, setLoadCount] = useState(0);

  function reloadPage(): void {
    setStatus('loading');
    setLoadCount(loadCount + 1);
  }

  if (status === 'failed') {
    return (
      <View className="px-4">
        <Notice
          icon="cloud-offline-outline"
          tone="danger"
          title="Couldn’t load the preview"
          message="Check your signal and try again."
        >
          <Button label="Retry" icon="refresh" variant="tonal" onPress={reloadPage} />
        </Notice>
      </View>
    );
  }
  return (
    <>
      {hasUnpublishedChanges && (
        <View className="px-4 pb-3">
          <Banner tone="info" icon="information-circle" title="Publish to see your changes here" />
        </View>
      )}
      <View className="flex-row items-center gap-2 rounded-t-card border border-border bg-surface pl-4 pr-1.5">
        {status === 'loading' ? (
          <ActivityIndicator aria-label="Loading" color={colors.link} />
        ) : (
          <Icon name="globe-outline" color="success" />
        )}
        <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
          {websiteUrl.replace(/^https?:\/\//, '')}
        </Text>
        <IconButton isPlain icon="refresh" label="Reload the home page" onPress={reloadPage} />
      </View>
      <WebPage
        key={loadCount}
        url={websiteUrl}
        title="Website preview"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </>
  );
}

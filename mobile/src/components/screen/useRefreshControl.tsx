import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { showError } from '@/utils/feedback';

/** Returns a pull-to-refresh control that refetches every query in use. */
export function useRefreshControl(topOffset: number = 0): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries(): void {
    setIsRefreshing(true);
    queryClient
      .invalidateQueries(undefined, { throwOnError: true })
      .catch(showError)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.textMuted}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={topOffset}
    />
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { AccountContext, useBusiness } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import { HOME_QUERY } from '@/services/homeService';
import { useConnectivityStore, useIsOffline } from '@/stores/connectivityStore';
import { formatDateTime, formatTime } from '@/utils/formatTime';
import { convertToLocalTime, getDatePart } from '@/utils/localTime';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface OfflineBannerProps {
  /** One line, for use under a screen's header. */
  isCompact?: boolean;
}

function DataAgeBanner({ isCompact }: OfflineBannerProps): ReactElement {
  const { timeZone } = useBusiness();
  const localNow = useLocalNow();
  const title = useConnectivityStore((state) =>
    state.hasNetwork ? 'Can’t reach Skiffbook' : 'No signal',
  );
  const updatedAt = useQueryClient().getQueryState(HOME_QUERY.queryKey)?.dataUpdatedAt;
  const updateTime = updatedAt ? convertToLocalTime(updatedAt, timeZone) : localNow;
  const ageText =
    getDatePart(updateTime) === getDatePart(localNow)
      ? formatTime(updateTime)
      : formatDateTime(updateTime);

  if (!isCompact)
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={title}
        message={`Showing your schedule from ${ageText}`}
      />
    );
  return (
    <View
      role="status"
      className="mx-4 mb-2.5 flex-row items-center gap-2 rounded-control bg-neutralTint px-3 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="neutral" />
      <Text
        variant="tag"
        color="neutral"
        className="flex-1"
      >{`${title} · Updated ${ageText}`}</Text>
    </View>
  );
}

/** Gives the age of the data while the app is offline. */
export function OfflineBanner(props: OfflineBannerProps): ReactElement | null {
  const isOffline = useIsOffline();
  const hasBusiness = useContext(AccountContext)?.membership !== undefined;
  return isOffline && hasBusiness ? <DataAgeBanner {...props} /> : null;
}

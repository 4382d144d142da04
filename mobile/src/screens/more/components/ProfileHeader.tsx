import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WaveHeader } from '@/components/screen/WaveHeader';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/constants/roles';
import { useAccount, useMembership } from '@/hooks/useAccount';
import { getInitials, joinDetails } from '@/utils/formatText';

export function ProfileHeader(): ReactElement {
  const { user } = useAccount();
  const { business, role } = useMembership();
  return (
    <WaveHeader>
      <View className="flex-row items-center gap-3 px-5 pb-1 pt-3">
        <View aria-hidden className="size-14 items-center justify-center rounded-full bg-onPrimary">
          <Text variant="section" color="primary" allowFontScaling={false}>
            {getInitials(user.displayName)}
          </Text>
        </View>
        <View className="flex-1">
          <Text role="heading" variant="figure" color="onPrimary" numberOfLines={2}>
            {business.name}
          </Text>
          <Text color="onPrimary" numberOfLines={2}>
            {joinDetails(user.displayName, ROLE_LABELS[role])}
          </Text>
        </View>
      </View>
    </WaveHeader>
  );
}

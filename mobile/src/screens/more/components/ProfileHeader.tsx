import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { WaveHeader } from '@/components/screen/WaveHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ROLE_LABELS } from '@/constants/roles';
import { useAccount, useMembership } from '@/hooks/useAccount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { SettingsButton } from '@/screens/settings/components/SettingsButton';
import { getInitials } from '@/utils/formatText';
import { BusinessSheet } from './BusinessSheet';

export function ProfileHeader(): ReactElement {
  const { user } = useAccount();
  const { business, role } = useMembership();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <WaveHeader>
      <View className="flex-row items-center pb-1 pl-5 pr-2.5 pt-3">
        <View className="flex-1 flex-row items-center gap-3">
          <View
            aria-hidden
            className="size-14 items-center justify-center rounded-full bg-onPrimary"
          >
            <Text variant="section" color="primary" allowFontScaling={false}>
              {getInitials(user.displayName)}
            </Text>
          </View>
          <View className="flex-1">
            <Text
              role="heading"
              variant={isNarrow ? 'section' : 'figure'}
              color="onPrimary"
              numberOfLines={3}
            >
              {business.name}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text color="onPrimary" numberOfLines={1} className="shrink">
                {user.displayName}
              </Text>
              <Text color="onPrimary" className="shrink-0">
                · {ROLE_LABELS[role]}
              </Text>
              <Icon name="chevron-down" color="onPrimary" size={16} />
            </View>
          </View>
          {/* An overlay, because a button around the text would hide the heading from screen readers. */}
          <Touchable
            aria-label="Switch business"
            onPress={() => setIsSheetOpen(true)}
            className="absolute -inset-1 right-0 rounded-card active:bg-onPrimaryTint"
          />
        </View>
        <SettingsButton />
      </View>
      {isSheetOpen && <BusinessSheet onClose={() => setIsSheetOpen(false)} />}
    </WaveHeader>
  );
}

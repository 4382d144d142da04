import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WaveHeader } from '@/components/screen/WaveHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocalNow } from '@/hooks/useLocalNow';
import { getFirstName, getInitials } from '@/utils/formatText';
import { formatLongDate } from '@/utils/formatTime';
import { getTimePart } from '@/utils/localTime';

function getGreeting(time: string): string {
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { displayName } = useAccount().user;
  const localNow = useLocalNow();
  const isNarrow = useIsNarrow();
  return (
    // The first card overlaps the waves.
    <View className="-mb-11">
      <WaveHeader>
        <View className="flex-row items-center gap-3 px-5 pb-4 pt-3">
          <View className="flex-1">
            <Text color="onPrimary">{formatLongDate(localNow)}</Text>
            <Text
              role="heading"
              variant={isNarrow ? 'heading' : 'title'}
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >{`${getGreeting(getTimePart(localNow))}, ${getFirstName(displayName)}`}</Text>
          </View>
          <Touchable
            aria-label="Your account"
            onPress={() => navigation.navigate('Tabs', { screen: 'More' })}
            className="size-11 items-center justify-center rounded-full bg-onPrimary"
          >
            <Text variant="action" color="primary" allowFontScaling={false}>
              {getInitials(displayName)}
            </Text>
          </Touchable>
        </View>
      </WaveHeader>
    </View>
  );
}

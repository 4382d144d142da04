import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SHADOWS } from '@/constants/tokens';
import type { PinCluster } from './clusterPins';

export function ClusterMarker({ pins }: Pick<PinCluster, 'pins'>): ReactElement {
  return (
    // Android clips a marker to its bounds, so the padding holds the badge.
    <View collapsable={false} className="p-1.5">
      <View style={SHADOWS.card} className="rounded-full bg-onPrimary p-[3px]">
        <View className="size-11 items-center justify-center overflow-hidden rounded-full bg-infoTint">
          {/* The icon shows until the thumbnail covers it. */}
          <Icon name="image-outline" color="info" />
          <Image
            accessibilityLabel=""
            source={pins[0].thumbnailUrl}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      {pins.length > 1 && (
        <View className="absolute right-0 top-0 min-w-6 items-center rounded-full border-2 border-onPrimary bg-primary px-1 py-px">
          <Text variant="tag" color="onPrimary" maxFontSizeMultiplier={1}>
            {pins.length}
          </Text>
        </View>
      )}
    </View>
  );
}

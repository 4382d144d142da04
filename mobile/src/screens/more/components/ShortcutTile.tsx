import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GRADIENTS } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface ShortcutTileProps {
  label: string;
  icon: IconName;
  gradient: keyof typeof GRADIENTS;
  onPress: () => void;
}

export function ShortcutTile({ label, icon, gradient, onPress }: ShortcutTileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`flex-1 gap-2.5 overflow-hidden rounded-card py-3 ${isNarrow ? 'items-center px-1' : 'pl-3 pr-1'}`}
    >
      <LinearGradient
        colors={GRADIENTS[gradient]}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="size-10 items-center justify-center rounded-control bg-onPrimaryTint">
        <Icon name={icon} color="onPrimary" />
      </View>
      <Text
        variant={isNarrow ? 'label' : 'action'}
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

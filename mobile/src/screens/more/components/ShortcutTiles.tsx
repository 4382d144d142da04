import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GRADIENTS } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { MenuItem } from '../buildMenu';

const TILE_GRADIENTS = [GRADIENTS.blue, GRADIENTS.green, GRADIENTS.purple];

export function ShortcutTiles({ items }: { items: MenuItem[] }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row gap-2 pt-1">
      {items.map(({ label, route, icon }, index) => (
        <Touchable
          key={route}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          className={`flex-1 gap-2.5 overflow-hidden rounded-card py-3 ${isNarrow ? 'items-center px-1' : 'pl-3 pr-1'}`}
        >
          <LinearGradient
            colors={TILE_GRADIENTS[index] ?? GRADIENTS.blue}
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
      ))}
    </View>
  );
}

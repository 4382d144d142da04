import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePermission } from '@/hooks/useAccount';
import { ShortcutTile } from './ShortcutTile';

export function ShortcutTiles(): ReactElement {
  const navigation = useNavigation();
  const canEditHours = usePermission('editOwnHours');
  const canEditWebsite = usePermission('editWebsite');
  return (
    <View className="flex-row gap-2 pt-1">
      <ShortcutTile
        label="Trips"
        icon="boat"
        gradient="blue"
        onPress={() => navigation.navigate('Trips')}
      />
      {canEditHours && (
        <ShortcutTile
          label="Availability"
          icon="time"
          gradient="green"
          onPress={() => navigation.navigate('Availability')}
        />
      )}
      {canEditWebsite && (
        <ShortcutTile
          label="Website"
          icon="globe"
          gradient="purple"
          onPress={() => navigation.navigate('WebsiteEditor')}
        />
      )}
    </View>
  );
}

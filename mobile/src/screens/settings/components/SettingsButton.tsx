import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';

/** For use on a `WaveHeader`. */
export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      isPlain
      icon="settings-outline"
      label="Settings"
      color="onPrimary"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

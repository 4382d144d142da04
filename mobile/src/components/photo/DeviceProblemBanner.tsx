import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../Banner';

const SETTINGS_ACTION = { label: 'Settings', onPress: (): Promise<void> => Linking.openSettings() };

const BANNERS = {
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Turn it on in Settings, or choose from your library.',
    action: SETTINGS_ACTION,
  },
  locationDenied: {
    title: 'Location access is off',
    message: 'You can still drop a pin by hand.',
    action: SETTINGS_ACTION,
  },
  locationUnavailable: {
    title: 'Couldn’t find where you are',
    message: 'You can still drop a pin by hand.',
  },
  pickerFailed: {
    title: 'Couldn’t get that photo',
    message: 'Try again, or choose another one.',
  },
};

export type DeviceProblem = keyof typeof BANNERS;

export function DeviceProblemBanner({ problem }: { problem: DeviceProblem }): ReactElement {
  return <Banner tone="warning" {...BANNERS[problem]} />;
}

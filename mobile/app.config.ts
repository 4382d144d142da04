import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0057FF';

const config: ExpoConfig = {
  name: 'Skiffbook',
  slug: 'skiffbook',
  version: '1.0.0',
  scheme: 'skiffbook',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.skiffbook.app',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.skiffbook.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;

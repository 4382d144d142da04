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
    infoPlist: {
      // Required by the Save Image action of the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Skiffbook saves a photo to your library when you ask.',
    },
  },
  android: {
    package: 'com.skiffbook.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android removes the GPS tags from a chosen photo.
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['./plugins/withAccentColor', { light: BRAND_COLOR, dark: '#7FB0FF' }],
    'expo-font',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Skiffbook uses the camera to photograph your trips and catches.',
        photosPermission:
          'Skiffbook adds the photos you choose to your trips, reports and website.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Skiffbook pins your photos and reports on your private map. Guests never see your spots.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;

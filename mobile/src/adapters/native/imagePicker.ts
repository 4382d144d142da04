import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PickedImage } from '../MediaAdapters';

function listPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}

export async function takePhoto(): Promise<PickedImage[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? listPickedImages(await launchCameraAsync({ exif: true })) : 'denied';
}

/**
 * Android's photo picker redacts GPS tags. Its document picker keeps them for an app that holds
 * ACCESS_MEDIA_LOCATION, which expo-image-picker does not request.
 */
async function requestMediaLocationPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const status = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return status === 'granted';
}

/** The system pickers need no permission to read the library. */
export async function pickPhotos(maxCount: number): Promise<PickedImage[]> {
  const result = await launchImageLibraryAsync({
    exif: true,
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
    legacy: await requestMediaLocationPermission(),
  });
  return listPickedImages(result);
}

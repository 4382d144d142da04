import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { MediaAdapters } from '../MediaAdapters';

const POSITION_TIMEOUT_MS = 8000;

/** expo-location has no timeout option, and waits indefinitely where there is no GPS fix. */
function findPositionWithTimeout(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const getPosition: MediaAdapters['getPosition'] = async () => {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  const position = await findPositionWithTimeout();
  if (!position) return 'unavailable';
  return { lat: position.coords.latitude, lng: position.coords.longitude };
};

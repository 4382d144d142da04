import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { PhotoSourceButtons } from '@/components/photo/PhotoSourceButtons';
import { type Adapters, AdaptersContext } from '../Adapters';
import { getPosition } from './getPosition';
import { pickPhotos, takePhoto } from './imagePicker';

jest.mock('expo-image-picker');
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const LIBRARY_EXIF = {
  DateTimeOriginal: '2026:06:10 07:15:00',
  GPSLatitude: 26.625,
  GPSLatitudeRef: 'N',
  GPSLongitude: Platform.select({ ios: 82.1875, android: -82.1875 }),
  GPSLongitudeRef: 'W',
};
const CAMERA_EXIF = Platform.select({ ios: {}, android: { GPSLatitude: 0, GPSLongitude: 0 } });

function stubResult(mockedFunction: unknown, result: unknown) {
  (mockedFunction as jest.Mock).mockResolvedValue(result);
}

/** Presses a source's button, and returns the `onPick` listener once the button is idle again. */
async function pressSource(name: 'Camera' | 'Library') {
  const onPick = jest.fn();
  render(
    <AdaptersContext value={{ takePhoto, pickPhotos, getPosition } as Adapters}>
      <PhotoSourceButtons maxCount={5} onPick={onPick} />
    </AdaptersContext>,
  );
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(screen.getByRole('button', { name })).not.toBeBusy());
  return onPick;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  stubResult(requestCameraPermissionsAsync, { granted: true });
  stubResult(requestForegroundPermissionsAsync, { granted: true });
  stubResult(getCurrentPositionAsync, { coords: { latitude: 26.5, longitude: -82.125 } });
  stubResult(launchCameraAsync, { assets: [{ uri: 'camera.jpg', exif: CAMERA_EXIF }] });
  stubResult(launchImageLibraryAsync, { assets: [{ uri: 'library.jpg', exif: LIBRARY_EXIF }] });
});

describe('library', () => {
  it("reads the position and time from the platform's EXIF tags", async () => {
    expect(await pressSource('Library')).toHaveBeenCalledWith([
      {
        uri: 'library.jpg',
        fields: { lat: 26.625, lng: -82.1875, localTakenAt: '2026-06-10T07:15' },
      },
    ]);
  });

  it('does not apply the position of the device to a photo without EXIF tags', async () => {
    stubResult(launchImageLibraryAsync, { assets: [{ uri: 'library.jpg', exif: null }] });

    expect(await pressSource('Library')).toHaveBeenCalledWith([{ uri: 'library.jpg', fields: {} }]);
  });

  it('picks nothing when the user cancels', async () => {
    stubResult(launchImageLibraryAsync, { canceled: true, assets: null });

    expect(await pressSource('Library')).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', Platform.OS === 'android'],
    ['denied', false],
  ] as const)('with ACCESS_MEDIA_LOCATION %s, sets legacy to %s', async (status, legacy) => {
    stubResult(PermissionsAndroid.request, status);

    await pickPhotos(5);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ exif: true, selectionLimit: 5, legacy }),
    );
  });
});

describe('camera', () => {
  const UNPINNED_PHOTO = { uri: 'camera.jpg', fields: { takenAt: expect.any(String) } };

  it('applies the position of the device', async () => {
    expect(await pressSource('Camera')).toHaveBeenCalledWith([
      { uri: 'camera.jpg', fields: { lat: 26.5, lng: -82.125, takenAt: expect.any(String) } },
    ]);
  });

  it('explains a denied camera permission', async () => {
    stubResult(requestCameraPermissionsAsync, { granted: false });

    await pressSource('Camera');

    expect(screen.getByText('Camera access is off')).toBeVisible();
  });

  it('keeps the photo and explains when the location permission is denied', async () => {
    stubResult(requestForegroundPermissionsAsync, { granted: false });
    const showToast = jest.spyOn(Toast, 'show');

    expect(await pressSource('Camera')).toHaveBeenCalledWith([UNPINNED_PHOTO]);
    expect(showToast.mock.lastCall?.[0].text1).toMatch(/^Location access is off/);
  });

  it('keeps the photo when no GPS fix arrives', async () => {
    stubResult(getCurrentPositionAsync, new Promise(() => undefined));

    expect(await pressSource('Camera')).toHaveBeenCalledWith([UNPINNED_PHOTO]);
  });
});

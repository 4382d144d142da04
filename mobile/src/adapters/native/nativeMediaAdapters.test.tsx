import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Image, Linking, Text } from 'react-native';
import NativeMap from 'react-native-maps';
import type { ImageViewerProps, MapViewProps } from '../MediaAdapters';
import { nativeMediaAdapters } from './nativeMediaAdapters';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { MapView, ImageViewer, WebPage, photoFiles, sharePhoto } = nativeMediaAdapters;

describe('MapView', () => {
  const REGION = { lat: 26.6, lng: -82.2, latSpan: 0.2, lngSpan: 0.1 };

  function buildMap(props: Partial<MapViewProps> = {}) {
    return <MapView targetRegion={REGION} onRegionChange={jest.fn()} {...props} />;
  }

  it('places a pressable marker at its coordinates', () => {
    const onPress = jest.fn();
    const marker = {
      key: 'pin',
      label: '2 photos',
      lat: 26.5,
      lng: -82.1,
      content: <></>,
      onPress,
    };

    render(buildMap({ markers: [marker] }));

    expect(screen.getByLabelText('2 photos').props).toMatchObject({
      coordinate: { latitude: 26.5, longitude: -82.1 },
      onPress,
    });
  });

  it('animates to a new targetRegion', () => {
    const animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion');
    render(buildMap());

    screen.rerender(buildMap({ targetRegion: { ...REGION, lat: 27 } }));

    expect(animateToRegion.mock.lastCall?.[0]).toEqual({
      latitude: 27,
      longitude: -82.2,
      latitudeDelta: 0.2,
      longitudeDelta: 0.1,
    });
  });

  it.each([4, -356])('reports longitudeDelta %i as lngSpan 4', (longitudeDelta) => {
    const onRegionChange = jest.fn();
    render(buildMap({ onRegionChange }));

    const region = { latitude: -17, longitude: 179, latitudeDelta: 8, longitudeDelta };
    screen.UNSAFE_getByType(NativeMap).props.onRegionChangeComplete(region);

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 179, latSpan: 8, lngSpan: 4 });
  });
});

describe('photoFiles', () => {
  function createCacheFile() {
    const file = new File(Paths.cache, 'compressed.jpg');
    file.write('jpeg');
    return file.uri;
  }

  it('keeps a saved photo in the documents directory', async () => {
    await photoFiles.saveFile('saved', createCacheFile());

    expect(await new File(Paths.document, 'upload-saved.jpg').text()).toBe('jpeg');
  });

  it('deletes a saved photo', async () => {
    await photoFiles.saveFile('deleted', createCacheFile());

    photoFiles.deleteFile('deleted');

    expect(new File(await photoFiles.getFileUri('deleted')).exists).toBe(false);
  });

  async function uploadPhoto() {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_url, options) => {
        options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
        return { status: 413, body: '{"code":"PHOTO_TOO_LARGE"}', headers: {} };
      });
    const onProgress = jest.fn();
    const response = await photoFiles.uploadFile('photo', {
      url: 'http://localhost/api/v1/photos',
      headers: { authorization: 'Bearer token' },
      fields: { id: 'photo' },
      signal: new AbortController().signal,
      onProgress,
    });
    return { options: upload.mock.lastCall?.[1], onProgress, response };
  }

  it('uploads a multipart body with the headers and fields', async () => {
    expect((await uploadPhoto()).options).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { authorization: 'Bearer token' },
      parameters: { id: 'photo' },
    });
  });

  it('reports progress as a fraction', async () => {
    expect((await uploadPhoto()).onProgress).toHaveBeenCalledWith(0.25);
  });

  it('returns the status and body of a refusal', async () => {
    const { response } = await uploadPhoto();

    expect([response.status, await response.json()]).toEqual([413, { code: 'PHOTO_TOO_LARGE' }]);
  });
});

it('shares a photo as a downloaded JPEG file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(new File('file:///cache/photo.jpg'));

  await sharePhoto('http://localhost/media/large.jpg');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/photo.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

describe('ImageViewer', () => {
  function buildViewer(props: Partial<ImageViewerProps>) {
    return (
      <ImageViewer
        urls={['first.jpg', 'second.jpg']}
        initialIndex={1}
        header={<></>}
        footer={<></>}
        onIndexChange={jest.fn()}
        onClose={jest.fn()}
        {...props}
      />
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();
  });

  it('opens at initialIndex', () => {
    const onIndexChange = jest.fn();

    render(buildViewer({ onIndexChange }));

    expect(onIndexChange).toHaveBeenLastCalledWith(1);
  });

  it.each(['header', 'footer'])('updates its %s without remounting it', (propName) => {
    render(buildViewer({ [propName]: <Text>June 10</Text> }));
    const mountedText = screen.getByText('June 10');

    screen.rerender(buildViewer({ [propName]: <Text>June 11</Text> }));

    expect(mountedText).toHaveTextContent('June 11');
  });
});

describe('WebPage', () => {
  function renderWebView(onError = jest.fn()) {
    render(<WebPage url="http://localhost" title="Preview" onLoad={jest.fn()} onError={onError} />);
    return screen.getByLabelText('Preview');
  }

  it('marks its requests as a preview', () => {
    expect(renderWebView().props.applicationNameForUserAgent).toBe('SkiffbookPreview');
  });

  it('loads a web address itself', () => {
    const { props } = renderWebView();

    expect(props.onShouldStartLoadWithRequest({ url: 'http://localhost/reports' })).toBe(true);
  });

  it('opens a phone link in another app', () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);

    fireEvent(renderWebView(), 'shouldStartLoadWithRequest', { url: 'tel:2395550142' });

    expect(Linking.openURL).toHaveBeenCalledWith('tel:2395550142');
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'reports %s as an error',
    (eventName) => {
      const onError = jest.fn();

      fireEvent(renderWebView(onError), eventName);

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});

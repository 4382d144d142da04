import type { MediaAdapters } from '@/adapters/MediaAdapters';
import { BrowserImageViewer } from './BrowserImageViewer';
import { browserPhotoFiles } from './browserPhotoFiles';
import { BrowserWebPage } from './BrowserWebPage';
import { BrowserMapView } from './map/BrowserMapView';
import { pickImageFiles } from './pickImageFiles';

const getPosition: MediaAdapters['getPosition'] = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { timeout: 8000 },
    );
  });

async function downloadPhoto(url: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetch(url)).blob());
  Object.assign(document.createElement('a'), { href, download: 'photo.jpg' }).click();
}

export const browserMediaAdapters: MediaAdapters = {
  takePhoto: () => pickImageFiles(1),
  pickPhotos: pickImageFiles,
  getPosition,
  sharePhoto: downloadPhoto,
  photoFiles: browserPhotoFiles,
  MapView: BrowserMapView,
  ImageViewer: BrowserImageViewer,
  WebPage: BrowserWebPage,
};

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

function openPhotoInTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

export const browserMediaAdapters: MediaAdapters = {
  takePhoto: () => pickImageFiles(1),
  pickPhotos: pickImageFiles,
  getPosition,
  sharePhoto: openPhotoInTab,
  photoFiles: browserPhotoFiles,
  MapView: BrowserMapView,
  ImageViewer: BrowserImageViewer,
  WebPage: BrowserWebPage,
};

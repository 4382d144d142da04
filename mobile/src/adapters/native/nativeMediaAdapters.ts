import type { MediaAdapters } from '../MediaAdapters';
import { getPosition } from './getPosition';
import { pickPhotos, takePhoto } from './imagePicker';
import { NativeImageViewer } from './NativeImageViewer';
import { NativeMapView } from './NativeMapView';
import { NativeWebPage } from './NativeWebPage';
import { photoFiles } from './photoFiles';
import { sharePhoto } from './sharePhoto';

export const nativeMediaAdapters: MediaAdapters = {
  takePhoto,
  pickPhotos,
  getPosition,
  sharePhoto,
  photoFiles,
  MapView: NativeMapView,
  ImageViewer: NativeImageViewer,
  WebPage: NativeWebPage,
};

import type { ComponentType, ReactElement } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PickedImage {
  uri: string;
  /** EXIF tags by name, in the shape that the platform reports. */
  exif: Record<string, unknown>;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The multipart fields beside `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The JPEG files of queued photos. They outlive a restart. */
export interface PhotoFiles {
  saveFile: (photoId: string, sourceUri: string) => Promise<void>;
  getFileUri: (photoId: string) => Promise<string>;
  uploadFile: (photoId: string, request: FileUploadRequest) => Promise<Response>;
  deleteFile: (photoId: string) => void;
}

/** A map's center, and the degrees that it shows from edge to edge. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker extends Coordinates {
  key: string;
  /** The accessible name. */
  label: string;
  /** Drawn centered on the coordinates. */
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  /** The map starts here, and moves whenever it receives a new object. */
  targetRegion: MapRegion;
  markers?: MapMarker[];
  onRegionChange: (region: MapRegion) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export interface ImageViewerProps {
  urls: string[];
  initialIndex: number;
  header: ReactElement;
  footer?: ReactElement;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export interface WebPageProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

export interface MediaAdapters {
  /** Resolves with no image if the user cancels. */
  takePhoto: () => Promise<PickedImage[] | 'denied'>;
  pickPhotos: (maxCount: number) => Promise<PickedImage[]>;
  getPosition: () => Promise<Coordinates | 'denied' | 'unavailable'>;
  /** Opens the share sheet with the image file at `url`. */
  sharePhoto: (url: string) => Promise<void>;
  photoFiles: PhotoFiles;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Covers the screen while it is mounted. */
  ImageViewer: ComponentType<ImageViewerProps>;
  /** Fills its parent. */
  WebPage: ComponentType<WebPageProps>;
}

import { type ReactElement, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from '../MediaAdapters';

export function NativeImageViewer({
  urls,
  initialIndex,
  header,
  footer,
  onIndexChange,
  onClose,
}: ImageViewerProps): ReactElement {
  // The library measures an image again whenever its source is a new object.
  const images = useMemo(() => urls.map((uri) => ({ uri })), [urls]);
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={initialIndex}
      onImageIndexChange={onIndexChange}
      onRequestClose={onClose}
      HeaderComponent={() => header}
      FooterComponent={() => footer}
    />
  );
}

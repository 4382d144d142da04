import { type ReactElement, useCallback } from 'react';
import { Modal, View } from 'react-native';
import type { ImageViewerProps } from '@/adapters/MediaAdapters';
import { ThemeScope } from '@/components/theme/ThemeScope';

const PAGER_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  background: 'black',
} as const;

const IMAGE_STYLE = {
  flex: 'none',
  width: '100%',
  objectFit: 'contain',
  scrollSnapAlign: 'center',
} as const;

/** Pages by horizontal scrolling or the arrow keys. */
export function BrowserImageViewer({
  urls,
  initialIndex,
  header,
  footer,
  onIndexChange,
  onClose,
}: ImageViewerProps): ReactElement {
  const scrollToInitialImage = useCallback(
    (pager: HTMLDivElement | null) => {
      pager?.scrollTo(initialIndex * pager.clientWidth, 0);
    },
    [initialIndex],
  );

  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <ThemeScope>
        <div
          ref={scrollToInitialImage}
          tabIndex={0}
          style={PAGER_STYLE}
          onScroll={({ currentTarget }) =>
            onIndexChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
          }
        >
          {urls.map((url) => (
            <img key={url} src={url} alt="" loading="lazy" style={IMAGE_STYLE} />
          ))}
        </div>
        <View className="absolute inset-x-0 top-0">{header}</View>
        <View className="absolute inset-x-0 bottom-0">{footer}</View>
      </ThemeScope>
    </Modal>
  );
}

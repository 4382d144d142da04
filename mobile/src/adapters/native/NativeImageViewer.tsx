import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from '../MediaAdapters';

// The library takes its bars as component types. An inline type would remount them, and reset
// their state, on every render.
const BarsContext = createContext<{ header?: ReactNode; footer?: ReactNode }>({});

function Header(): ReactNode {
  return useContext(BarsContext).header;
}

function Footer(): ReactNode {
  return useContext(BarsContext).footer;
}

export function NativeImageViewer({
  urls,
  header,
  footer,
  ...props
}: ImageViewerProps): ReactElement {
  // The library measures an image again whenever its source is a new object.
  const images = useMemo(() => urls.map((uri) => ({ uri })), [urls]);
  return (
    <BarsContext value={{ header, footer }}>
      <StatusBar style="light" />
      <ImageViewing
        visible
        images={images}
        imageIndex={props.initialIndex}
        onImageIndexChange={props.onIndexChange}
        onRequestClose={props.onClose}
        HeaderComponent={Header}
        FooterComponent={Footer}
      />
    </BarsContext>
  );
}

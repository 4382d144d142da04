import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../MediaAdapters';

/** The server does not count a request with this in its User-Agent as a report view. */
const PREVIEW_USER_AGENT = 'SkiffbookPreview';

export function NativeWebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      applicationNameForUserAgent={PREVIEW_USER_AGENT}
      allowsBackForwardNavigationGestures
      onLoad={onLoad}
      onError={onError}
    />
  );
}

import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { openLink } from '@/utils/contactLinks';
import type { WebPageProps } from '../MediaAdapters';

/** The server does not count a request with this in its User-Agent as a report view. */
const PREVIEW_USER_AGENT = 'SkiffbookPreview';

/**
 * Loads web addresses, and passes `tel:` or `mailto:` to another app. The library would first call
 * `canOpenURL`, which refuses a scheme that the app's manifest does not list.
 */
function routeRequest({ url }: { url: string }): boolean {
  const isWebUrl = /^(https?|about):/.test(url);
  if (!isWebUrl) openLink(url);
  return isWebUrl;
}

export function NativeWebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      applicationNameForUserAgent={PREVIEW_USER_AGENT}
      allowsBackForwardNavigationGestures
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={routeRequest}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

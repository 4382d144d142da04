import type { ReactElement } from 'react';
import type { WebPageProps } from '@/adapters/MediaAdapters';

export function BrowserWebPage({ url, title, onLoad }: WebPageProps): ReactElement {
  return <iframe src={url} title={title} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}

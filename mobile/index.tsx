import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { getServerUrl } from '@/adapters/native/getServerUrl';
import { nativeAdapters } from '@/adapters/native/nativeAdapters';
import { App } from '@/App';
import './global.css';

function PhoneApp(): ReactElement {
  return <App adapters={nativeAdapters} serverUrl={getServerUrl()} />;
}

registerRootComponent(PhoneApp);

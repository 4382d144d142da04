import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { browserAdapters } from './adapters/browserAdapters';
import '../global.css';
import './preview.css';

// End-to-end tests store the address of their own server.
const serverUrl = localStorage.getItem('serverUrl') ?? `http://${location.hostname}:3000`;

function PreviewApp(): ReactElement {
  return <App adapters={browserAdapters} serverUrl={serverUrl} />;
}

// In a browser, Google's consent ends in a popup, which hands its result to the opener.
maybeCompleteAuthSession();
registerRootComponent(PreviewApp);

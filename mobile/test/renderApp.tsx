import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { nativeAdapters } from '@/adapters/native/nativeAdapters';
import { App } from '@/App';
import { queryClient } from '@/services/queryClient';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { ACCOUNT, TRIP } from './fixtures';
import { stubApi, type StubRoutes } from './stubApi';

interface RenderOptions {
  /** The deep link to open, without the scheme. */
  path?: string;
  routes?: StubRoutes;
  isSignedIn?: boolean;
}

const DEFAULT_ROUTES = {
  'GET /account': ACCOUNT,
  'GET /trips': [TRIP],
  'GET /calendar': { bookings: [], blocks: [], busyTimes: [], hours: [] },
};

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  queryClient.clear();
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  await AsyncStorage.clear();
});

/** Mounts the whole app with its native adapters, against a stubbed API. */
export async function renderApp({ path = '', routes, isSignedIn = true }: RenderOptions = {}) {
  const session = isSignedIn
    ? { token: 'token', userId: 'sam', businessId: 'business' }
    : { token: null, userId: null, businessId: null };
  await setItemAsync('skiffbook.session', JSON.stringify(session));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`skiffbook://${path}`);
  stubApi({ ...DEFAULT_ROUTES, ...routes });
  render(<App adapters={nativeAdapters} serverUrl="http://localhost" />);
}

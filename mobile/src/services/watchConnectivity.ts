import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOffline, useConnectivityStore } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/utils/feedback';
import { callApi } from './apiClient';

const PROBE_INTERVAL_MS = 5000;

/** A successful call marks the server reachable again. */
function probeServer(): void {
  const { hasNetwork, isServerReachable } = useConnectivityStore.getState();
  if (!hasNetwork || isServerReachable) return;
  callApi((api) => api.GET('/api/v1/health')).catch(() => undefined);
}

/** Tracks whether the server can be reached, and tells TanStack Query. Returns a cleanup. */
export function watchConnectivity(serverUrl: string): () => void {
  configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const removeStoreListener = useConnectivityStore.subscribe((state, previous) => {
    onlineManager.setOnline(!isOffline(state));
    const isServerLost = state.hasNetwork && isOffline(state) && !isOffline(previous);
    if (isServerLost && useSessionStore.getState().token)
      showToast('error', 'Can’t reach Skiffbook right now');
  });
  const removeNetworkListener = addEventListener(({ isConnected }) => {
    useConnectivityStore.setState({ hasNetwork: isConnected !== false });
    probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return (): void => {
    removeStoreListener();
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}

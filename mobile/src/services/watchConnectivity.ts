import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes queries refetch on reconnecting and on returning to the foreground. Returns a cleanup. */
export function watchConnectivity(serverUrl: string): () => void {
  configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const removeNetworkListener = addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return (): void => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

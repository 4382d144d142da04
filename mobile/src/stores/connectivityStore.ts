import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** False from a request that the server did not answer until one that it did. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isOffline(
  { hasNetwork, isServerReachable }: ConnectivityState = useConnectivityStore.getState(),
): boolean {
  return !hasNetwork || !isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(isOffline);
}

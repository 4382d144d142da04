import type { LinkingOptions } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { LINKING } from './linking';
import type { RootRoutes } from './types';

/**
 * Holds a link that arrives while signed out, and opens it once, after sign-in. The navigation
 * container must remount when `isSignedIn` changes.
 */
export function useDeepLinks(isSignedIn: boolean): LinkingOptions<RootRoutes> {
  const pendingUrlRef = useRef<string | null>(null);
  const isLaunchUrlUsedRef = useRef(false);

  return useMemo(
    () => ({
      ...LINKING,
      getInitialURL: async (): Promise<string | null> => {
        if (!isSignedIn) return null;
        const launchUrl = isLaunchUrlUsedRef.current ? null : await Linking.getInitialURL();
        const url = pendingUrlRef.current ?? launchUrl;
        pendingUrlRef.current = null;
        isLaunchUrlUsedRef.current = true;
        return url;
      },
      subscribe: (openUrl): (() => void) => {
        const subscription = Linking.addEventListener('url', ({ url }) => {
          if (isSignedIn) openUrl(url);
          else pendingUrlRef.current = url;
        });
        return () => subscription.remove();
      },
    }),
    [isSignedIn],
  );
}

import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { type FontSource, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Adapters } from '@/adapters/Adapters';
import { setServerUrl } from '@/services/apiClient';
import { restoreCache, watchCache } from '@/services/offline/persistedCache';
import { watchWriteQueue } from '@/services/offline/watchWriteQueue';
import { watchReportDrafts } from '@/services/reports/syncReportDrafts';
import { watchConnectivity } from '@/services/watchConnectivity';
import { restoreReportDrafts } from '@/stores/reportDraftStore';
import { restoreSession } from '@/stores/sessionStore';
import { restoreWriteQueue } from '@/stores/writeQueueStore';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...(Ionicons.font as Record<string, FontSource>),
};

void SplashScreen.preventAutoHideAsync();

async function restoreDeviceState({ secureStore }: Adapters): Promise<void> {
  await restoreSession(secureStore);
  // An unreadable cache must not stop the app: its data is loaded again.
  await Promise.all([
    restoreWriteQueue(),
    restoreReportDrafts(),
    restoreCache().catch(() => undefined),
  ]);
}

/** Loads fonts and the stored state behind the splash screen. Returns true when both are done. */
export function useStartup(adapters: Adapters, serverUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setServerUrl(serverUrl);
    void restoreDeviceState(adapters).then(() => setIsStateRestored(true));
    const cleanups = [
      watchConnectivity(serverUrl),
      watchCache(),
      watchWriteQueue(),
      watchReportDrafts(),
    ];
    return (): void => cleanups.forEach((cleanup) => cleanup());
  }, [adapters, serverUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

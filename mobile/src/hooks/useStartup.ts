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
import { watchConnectivity } from '@/services/watchConnectivity';
import { restoreSession } from '@/stores/sessionStore';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...(Ionicons.font as Record<string, FontSource>),
};

void SplashScreen.preventAutoHideAsync();

/** Loads fonts and the stored session behind the splash screen. Returns true when both are done. */
export function useStartup(adapters: Adapters, serverUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setServerUrl(serverUrl);
    void restoreSession(adapters.secureStore).then(() => setIsSessionRestored(true));
    return watchConnectivity(serverUrl);
  }, [adapters, serverUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Adapters, AdaptersContext } from '@/adapters/Adapters';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { ToastHost } from '@/components/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { queryClient } from '@/services/queryClient';

interface AppProps {
  adapters: Adapters;
  serverUrl: string;
}

export function App({ adapters, serverUrl }: AppProps): ReactElement | null {
  const isReady = useStartup(adapters, serverUrl);
  if (!isReady) return null;

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <RootNavigator />
                <ConfirmationDialog />
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}

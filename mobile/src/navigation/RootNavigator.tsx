import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { type Colors, DARK_COLORS } from '@/constants/tokens';
import { AccountContext } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import { renderSignedOutScreens } from '@/screens/auth/routes';
import { useAccountQuery } from '@/services/accountService';
import { useSessionStore } from '@/stores/sessionStore';
import { BackgroundSync } from './BackgroundSync';
import { createStackListeners } from './createStackListeners';
import { renderSignedInScreens } from './renderSignedInScreens';
import { Stack } from './Stack';
import { useDeepLinks } from './useDeepLinks';

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface, text, border, dangerFill } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { primary, background, card: surface, text, border, notification: dangerFill },
  };
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const { token, businessId } = useSessionStore();
  const { data, error, refetch } = useAccountQuery();
  const account = useMemo(() => {
    if (!token || !data) return undefined;
    return {
      ...data,
      membership: data.memberships.find((membership) => membership.businessId === businessId),
    };
  }, [token, data, businessId]);
  const linking = useDeepLinks(account !== undefined);

  if (token && !account) return <LaunchScreen error={error} onRetry={refetch} />;
  return (
    <AccountContext value={account}>
      {account?.membership && <BackgroundSync key={businessId} />}
      <NavigationContainer
        key={account?.user.id}
        linking={linking}
        theme={createNavigationTheme(colors)}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenListeners={createStackListeners}
        >
          {account ? renderSignedInScreens(account) : renderSignedOutScreens()}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}

import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { renderSignedInScreens } from '@/navigation/renderSignedInScreens';
import { TabNavigator } from '@/navigation/TabNavigator';
import { renderSignedOutScreens } from '@/screens/auth/routes';
import { ACCOUNT } from '../fixtures';

function listScreenNames(node: ReactNode): string[] {
  return Children.toArray(node)
    .filter(isValidElement<PropsWithChildren<{ name?: string }>>)
    .flatMap(({ props }) => props.name ?? listScreenNames(props.children));
}

/** Lists every screen that a navigator registers for some user. */
export function listRegisteredRoutes() {
  return listScreenNames([
    renderSignedOutScreens(),
    renderSignedInScreens({ ...ACCOUNT, membership: undefined }),
    renderSignedInScreens({ ...ACCOUNT, membership: ACCOUNT.memberships[0] }),
    TabNavigator(),
  ]).filter((name) => name !== 'Tabs');
}

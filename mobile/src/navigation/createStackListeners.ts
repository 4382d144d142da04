import type { NavigationState, ScreenListeners } from '@react-navigation/native';
import type { NativeStackNavigationEventMap } from '@react-navigation/native-stack';
import type { RootRoutes, ScreenProps } from './types';

/**
 * A form closes itself when its save ends. If the user has left it by then, React Navigation would
 * close or replace the screen that is on top instead.
 */
export function createStackListeners({
  navigation,
}: ScreenProps<keyof RootRoutes>): ScreenListeners<NavigationState, NativeStackNavigationEventMap> {
  return {
    beforeRemove: (event): void => {
      const { source } = event.data.action;
      const isSourceOpen = navigation.getState().routes.some(({ key }) => key === source);
      if (source && !isSourceOpen) event.preventDefault();
    },
  };
}

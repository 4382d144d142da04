import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Editors rise from the bottom. A native modal would cover the toast and the confirmation dialog. */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

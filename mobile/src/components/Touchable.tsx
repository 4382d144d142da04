import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button by default, with the app's pressed state. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-70 ${className}`} {...props} />;
}

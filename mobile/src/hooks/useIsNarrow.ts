import { useWindowDimensions } from 'react-native';

/** Returns whether the window, divided by the system's text scale, is under `minWidth` points. */
export function useIsNarrow(minWidth: number = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

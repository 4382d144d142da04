import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logoMark from '../../assets/logo-mark.png';

/** The white logo, for a blue background. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image accessibilityLabel="" source={logoMark} style={{ width: size, height: size }} />;
}

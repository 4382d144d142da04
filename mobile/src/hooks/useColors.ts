import { createContext, useContext } from 'react';
import { type Colors, LIGHT_COLORS } from '@/constants/tokens';

export const ColorsContext = createContext(LIGHT_COLORS);

/** The current theme's colors, for props that take no class name. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}

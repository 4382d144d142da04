import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  DefaultTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/tokens';
import { ColorsContext } from '@/hooks/useColors';
import { ThemeScope } from './ThemeScope';

function createPaperTheme(colors: Colors): MD3Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      surface: colors.surface,
      surfaceVariant: colors.neutralTint,
      outlineVariant: colors.border,
      error: colors.dangerFill,
      onError: colors.onPrimary,
      backdrop: colors.scrim,
    },
  };
}

/** Feeds the tokens of the system's color scheme to the app, NativeWind and Paper. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <PaperThemeProvider theme={paperTheme}>
        <ThemeScope>{children}</ThemeScope>
      </PaperThemeProvider>
    </ColorsContext>
  );
}

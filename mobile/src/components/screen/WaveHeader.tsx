import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { GRADIENTS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

/** The blue gradient header, closed by two waves. */
export function WaveHeader({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  return (
    <LinearGradient
      colors={GRADIENTS.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.8 }}
      style={{ paddingTop: insets.top }}
    >
      {children}
      <View aria-hidden className="-mb-px h-11">
        <Svg width="100%" height="100%" viewBox="0 0 390 44" preserveAspectRatio="none">
          <Path d="M0 18C50 0 95 0 150 12s150 16 240-10v41H0z" fill={colors.wave} opacity={0.45} />
          <Path d="M0 30c70 16 130 14 195 0s130-16 195 0v14H0z" fill={colors.background} />
        </Svg>
      </View>
    </LinearGradient>
  );
}

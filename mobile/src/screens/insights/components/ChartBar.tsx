import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

const HEIGHT = 10;
/** A shorter bar would be narrower than its rounded ends. */
const MIN_PERCENT = 4;

/** A horizontal bar that fills `fraction`, from 0 to 1, of its track. */
export function ChartBar({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.primary} />
          <Stop offset={1} stopColor={colors.wave} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.surfaceMuted} />
      {fraction > 0 && (
        <Rect
          width={`${Math.max(100 * fraction, MIN_PERCENT)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      )}
    </Svg>
  );
}

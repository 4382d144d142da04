import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

/** Fills its parent with diagonal stripes: wide for blocked time, faint for closed time. */
export function Hatching({ isFaint = false }: { isFaint?: boolean }): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={14} height={14} patternUnits="userSpaceOnUse">
            {isFaint ? (
              <Path
                d="M-1 8l9-9M6 15l9-9M-1 1l2-2M-1 15L15-1M13 15l2-2"
                stroke={colors.border}
                strokeWidth={1.25}
              />
            ) : (
              <Path
                d="M-4 4l8-8M-4 18L18-4M10 18l8-8"
                stroke={colors.neutralTint}
                strokeWidth={5}
              />
            )}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

/** Fills its parent with the diagonal stripes that mean "not bookable". */
export function Hatching(): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={14} height={14} patternUnits="userSpaceOnUse">
            <Path d="M-4 4l8-8M-4 18L18-4M10 18l8-8" stroke={colors.neutralTint} strokeWidth={5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

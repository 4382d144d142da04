import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  /** The height of each card in the content that is loading. */
  heights?: number[];
}

export function Skeleton({ heights = [88, 88, 88, 88] }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-neutralTint" style={{ height }} />
      ))}
    </Animated.View>
  );
}

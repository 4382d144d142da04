import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { Touchable } from './Touchable';

const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11 };
const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`h-11 justify-center ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-inputBorder'}`}>
        <Animated.View
          style={[THUMB_STYLE, { backgroundColor: colors.onPrimary }, positionStyle]}
        />
      </View>
    </Touchable>
  );
}

import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSE_DISTANCE = 80;
/** In points per second. */
const CLOSE_VELOCITY = 800;

interface SheetDrag {
  gesture: PanGesture;
  translateY: SharedValue<number>;
}

/** Follows a downward drag. A long or fast one calls `onClose`; any other returns to the start. */
export function useSheetDrag(onClose: () => void): SheetDrag {
  const translateY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      else translateY.set(withTiming(0, { duration: 140 }));
    });
  return { gesture, translateY };
}

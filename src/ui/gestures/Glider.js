import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** A view that glides from its own place to the shift `x`, `y` in `duration`. With none it jumps. */
export const Glider = ({ x, y, duration, style, ...props }) => {
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shiftX.get() }, { translateY: shiftY.get() }],
  }));

  useEffect(() => {
    shiftX.set(duration ? withTiming(x, { duration }) : x);
    shiftY.set(duration ? withTiming(y, { duration }) : y);
  }, [x, y, duration, shiftX, shiftY]);

  return <Animated.View {...props} style={[style, shifted]} />;
};

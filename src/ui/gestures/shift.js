// A shift is a shared value `{ x, y }`, which moves a view with no render.
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

export const useShift = () => useSharedValue({ x: 0, y: 0 });

/** With reduced motion, it jumps. */
export const glide = (shift, to, duration) =>
  shift.set(withTiming(to, { duration }));

/** A view that follows a `shift`, within `limits`: the least and the most of `x` and of `y`. */
export const Shifted = ({ shift, limits, isCopy, style, ...props }) => {
  const shifted = useAnimatedStyle(() => {
    "worklet";
    const { x, y } = shift.get();
    return {
      transform: [
        { translateX: limits ? clamp(x, limits.x[0], limits.x[1]) : x },
        { translateY: limits ? clamp(y, limits.y[0], limits.y[1]) : y },
      ],
    };
  });
  return (
    <Animated.View {...props} aria-hidden={isCopy} style={[style, shifted]} />
  );
};

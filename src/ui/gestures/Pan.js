import { createContext, use } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Every Pan must be inside one, and so must the view that scrolls it. */
export { GestureHandlerRootView as GestureArea } from "react-native-gesture-handler";

const SLOP = [-12, 12];

const OuterPans = createContext([]);

const recogniser = (sideways, holdTime) => {
  if (sideways) return Gesture.Pan().activeOffsetX(SLOP).failOffsetY(SLOP);
  if (holdTime) return Gesture.Pan().activateAfterLongPress(holdTime);
  return Gesture.Pan().minDistance(0);
};

/**
 * A view that follows a finger: at once, or when it moves `sideways`, or when
 * it has rested for `holdTime`. From then on nothing scrolls or is tapped.
 * `onStart` gets the point in the view, `onMove` the way gone from there, and
 * `onEnd` whether the finger was
 * lifted, and not taken away by the system.
 */
export const Pan = ({
  sideways,
  holdTime,
  onStart,
  onMove,
  onEnd,
  ...props
}) => {
  const gesture = recogniser(sideways, holdTime)
    .blocksExternalGesture(...use(OuterPans))
    .runOnJS(true)
    .onStart(({ x, y }) => onStart({ x, y }))
    .onUpdate((event) =>
      onMove({ x: event.translationX, y: event.translationY }),
    )
    .onEnd((event, isLifted) => onEnd?.(isLifted));

  return (
    <OuterPans value={[gesture]}>
      <GestureDetector gesture={gesture}>
        <View {...props} />
      </GestureDetector>
    </OuterPans>
  );
};

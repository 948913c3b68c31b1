import { createRef, useMemo } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const NEVER = 1e6;

// TalkBack's double tap is this action. iOS would list it in the rotor, and has its own event.
const spokenTap = Platform.select({
  ios: (activate) => ({ onAccessibilityTap: activate }),
  default: (activate) => ({
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: activate,
  }),
});

/**
 * Reports each finger that lands on a key. React Native's own touch events
 * cannot: there is one responder at a time, and Android sends a second finger
 * to the view under the first. A long press that never fires has neither fault.
 */
const watchTouches = (finger, color, pressedColor, testID) => {
  const view = createRef();
  // Painting the view itself spares two renders on each tap.
  const paint = (backgroundColor) =>
    view.current?.setNativeProps({ style: { backgroundColor } });

  const gesture = Gesture.LongPress()
    .minDuration(NEVER)
    .maxDistance(NEVER)
    .runOnJS(true)
    .withTestId(`${testID}-touch`)
    .onBegin(({ absoluteX }) => {
      paint(pressedColor);
      finger.down(absoluteX);
    })
    // Only this tells a lift from a cancel: on iOS, both fail the gesture.
    .onTouchesUp(({ changedTouches }) =>
      finger.lift(changedTouches[0].absoluteX),
    )
    .onFinalize(() => {
      paint(color);
      finger.end();
    });
  return [gesture, view];
};

export const KeySurface = ({ finger, color, pressedColor, ...props }) => {
  const [gesture, view] = useMemo(
    () => watchTouches(finger, color, pressedColor, props.testID),
    [finger, color, pressedColor, props.testID],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...props}
        {...spokenTap(finger.activate)}
        ref={view}
        accessible
        role="button"
      />
    </GestureDetector>
  );
};

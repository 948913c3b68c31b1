import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export { GestureHandlerRootView as KeyArea } from "react-native-gesture-handler";

const NEVER = 1e6;
const ACTIONS = [{ name: "activate" }];

/**
 * Reports each finger that lands on a key. React Native's own touch events
 * cannot: there is one responder at a time, and Android sends a second finger
 * to the view under the first. A long press that never fires has neither fault.
 */
export const KeySurface = ({ onDown, onUp, pressedColor, style, ...props }) => {
  const [isPressed, setIsPressed] = useState(false);

  const touch = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(NEVER)
        .maxDistance(NEVER)
        .runOnJS(true)
        .withTestId(`${props.testID}-touch`)
        .onBegin(() => {
          setIsPressed(true);
          onDown();
        })
        .onFinalize(() => {
          setIsPressed(false);
          onUp();
        }),
    [onDown, onUp, props.testID],
  );

  const activate = () => {
    onDown();
    onUp();
  };

  return (
    <GestureDetector gesture={touch}>
      <View
        {...props}
        accessible
        role="button"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={activate}
        onAccessibilityTap={activate}
        style={[style, isPressed && { backgroundColor: pressedColor }]}
      />
    </GestureDetector>
  );
};

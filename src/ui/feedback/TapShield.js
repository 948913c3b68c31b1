// The second tap of a double tap must not work whatever the first has put under
// the finger: a dialog's button, the next row, a key. So a tap leaves an unseen
// shield on its spot for a moment. The rest of the screen stays live.
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_TIME = 350;
// A slow double tap's gap of 700 ms, and the time that its second finger is down.
const SLOW_DOUBLE_TAP_TIME = 900;
const REACH = 24;

const style = StyleSheet.create({
  shield: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    touchAction: "none",
    userSelect: "none",
  },
});

const useSpot = create(() => null);

/** A keyboard or a screen reader presses at no spot. */
const spotOf = ({ currentTarget, nativeEvent: { pageX, pageY } = {} } = {}) =>
  pageX || pageY ? { control: currentTarget, x: pageX, y: pageY } : null;

export const shieldSpot = (press) => useSpot.setState(spotOf(press), true);

/** On a busy phone, the second tap can reach the same control before the shield is drawn. */
export const isSecondTap = (press) => {
  const [first, second] = [useSpot.getState(), spotOf(press)];
  return (
    Boolean(first && second) &&
    first.control === second.control &&
    Math.hypot(first.x - second.x, first.y - second.y) < REACH
  );
};

/** Whether a tap, and no key, has just put the caller on screen, so that its second may still come, anywhere. */
export const useIsSecondTapDue = () => {
  const [isDue, setIsDue] = useState(useSpot(Boolean));
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(false), SLOW_DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return isDue;
};

const takeTouch = () => true;
const keepFocus = (event) => event.preventDefault();

/** It belongs last in a view that fills the window. */
export const TapShield = () => {
  const spot = useSpot();

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(
      () => useSpot.setState(null, true),
      DOUBLE_TAP_TIME,
    );
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    spot && (
      <View
        testID="tap-shield"
        aria-hidden
        collapsable={false}
        style={[style.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
        onStartShouldSetResponder={takeTouch}
        onMouseDown={keepFocus}
      />
    )
  );
};

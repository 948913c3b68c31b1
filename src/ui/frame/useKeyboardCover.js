import { useSyncExternalStore } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const onKeyboardChange = (notify) => {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((type) =>
    Keyboard.addListener(type, notify),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

// A browser shrinks the page instead.
const keyboardHeight = () =>
  Keyboard.isVisible() ? Keyboard.metrics().height : 0;

/**
 * How much of the safe area's foot the keyboard covers. Unlike
 * KeyboardAvoidingView, this knows of a keyboard that was open before it mounted.
 */
export const useKeyboardCover = () => {
  const height = useSyncExternalStore(onKeyboardChange, keyboardHeight);
  const { bottom } = useSafeAreaInsets();
  // Android has already taken its navigation bar off.
  return Platform.OS === "ios" ? Math.max(height - bottom, 0) : height;
};

import { AccessibilityInfo, Keyboard } from "react-native";
import { Toast } from "react-native-toast-notifications";

const READING_TIME = 3500;
const DECIDING_TIME = 8000;

const showing = {};

/**
 * Shows and speaks a message, in place of the last one in its `slot`.
 * `detail` is a second line, and `action` a button: `{ label, onPress }`.
 */
export const showToast = (
  message,
  { detail, action, slot = "reply", ...options } = {},
) => {
  Toast.hide(showing[slot]);
  showing[slot] = Toast.show(message, {
    duration: action ? DECIDING_TIME : READING_TIME,
    // On Android the keyboard would cover it.
    placement: Keyboard.isVisible() ? "top" : "bottom",
    data: { detail, action },
    ...options,
  });
  AccessibilityInfo.announceForAccessibility(
    [message, detail].filter(Boolean).join(" "),
  );
};

export const offerUndo = (message, undo, options) =>
  showToast(message, { action: { label: "Undo", onPress: undo }, ...options });

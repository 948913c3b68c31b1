import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { onDataCleared } from "../../state/storage";

const READING_TIME = 3500;
const DECIDING_TIME = 8000;

/** Each slot shows one toast. Undo is last, so that no other toast moves it. */
const SLOTS = ["version", "storage", "reply", "undo"];

let lastId = 0;
const timers = {};

/** The toasts that show, in the order of their slots. */
export const useToasts = create(() => []);

const setToasts = (change) => useToasts.setState(change, true);

export const hideToast = (id) =>
  setToasts((toasts) => toasts.filter((toast) => toast.id !== id));

/**
 * Shows and speaks a message in place of the last one in its `slot`, and
 * returns its id. `detail` is a second line, and `action` a button:
 * `{ label, onPress, repeats }`. `onExpire` is called if its `duration` runs out.
 */
export const showToast = (
  message,
  { detail, action, slot = "reply", duration, onExpire } = {},
) => {
  const toast = { id: String(++lastId), slot, message, detail, action };
  clearTimeout(timers[slot]);
  timers[slot] = setTimeout(
    () => {
      hideToast(toast.id);
      onExpire?.();
    },
    duration ?? (action ? DECIDING_TIME : READING_TIME),
  );
  setToasts((toasts) =>
    SLOTS.flatMap((each) =>
      each === slot ? toast : toasts.filter((other) => other.slot === each),
    ),
  );
  AccessibilityInfo.announceForAccessibility(
    [message, detail].filter(Boolean).join(" "),
  );
  return toast.id;
};

onDataCleared(() => setToasts([]));

import { useFocusEffect } from "expo-router";
import { decimalMark } from "../../../numbers/decimalMark";
import { copy } from "../../../ui/feedback/copy";
import { listen } from "../../../ui/platform/listen";
import { ABOVE_KEYS, exactText, paste, press, refuse } from "../sum/currentSum";
import { KEYS } from "./keys";

const TYPED_AS = {
  "-": "−",
  "*": "×",
  x: "×",
  X: "×",
  "/": "÷",
  c: "C",
  Enter: "=",
  Escape: "C",
  Backspace: "⌫",
  Delete: "⌦",
  ArrowLeft: "←",
  ArrowRight: "→",
  Home: "⇤",
  End: "⇥",
};

const listenToKeys = () => {
  // Enter means "=", unless the user has just tabbed to a control.
  let isOnControl = false;

  return listen(
    window,
    {
      focusin: ({ target }) => (isOnControl = target.matches(":focus-visible")),
      focusout: () => (isOnControl = false),

      keydown: (event) => {
        const { key, code, ctrlKey, metaKey, altKey } = event;
        const isShortcut =
          (ctrlKey || metaKey || altKey) && !event.getModifierState("AltGraph");
        if (isShortcut || (key === "Enter" && isOnControl)) return;

        const isPoint =
          key === "," && (decimalMark() === "," || code === "NumpadDecimal");
        if (key === "," && !isPoint)
          refuse("Type a point for decimals. Thousands group themselves.");

        const symbol = isPoint ? "." : (TYPED_AS[key] ?? (key in KEYS && key));
        if (!symbol) return;
        event.preventDefault();
        event.stopPropagation();
        isOnControl = false;
        press(symbol);
      },

      paste: ({ clipboardData }) => paste(clipboardData.getData("text/plain")),
      copy: () =>
        getSelection().isCollapsed &&
        exactText() &&
        copy(exactText(), ABOVE_KEYS),
    },
    true,
  );
};

export const useHardwareKeys = () => useFocusEffect(listenToKeys);

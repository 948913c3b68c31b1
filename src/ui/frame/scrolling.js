import { Platform } from "react-native";

/** What every scrolling view takes, so that the keyboard hides no field and swallows no tap. */
export const SCROLLING = {
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
  // The iPhone's number pad has no key that closes it.
  keyboardDismissMode: Platform.OS === "ios" ? "on-drag" : "none",
};

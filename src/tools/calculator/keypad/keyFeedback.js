import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const tick = Platform.select({
  ios: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  // This one follows the system's touch feedback setting, and needs no permission.
  android: () =>
    Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap),
  // expo-haptics buzzes for 40 ms in a browser, which is no light tick.
  web: () => navigator.userActivation?.hasBeenActive && navigator.vibrate?.(8),
});

export const keyFeedback = () => void tick();

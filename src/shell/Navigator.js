import { Stack } from "expo-router";
import { useEffect } from "react";
import { markUsed } from "../home/toolOrder";
import { useFollowRegion } from "../numbers/marks";
import { readAgain } from "../state/storage";
import { refreshRates } from "../tools/currency/rateCache";
import { ErrorScreen } from "../ui/frame/ErrorScreen";
import { onStorageChangedElsewhere } from "../ui/platform/host";
import { useColors } from "../ui/theme";
import { Launch, OnceLaunched } from "./Launch";

const AFTER_LAUNCH = 1000;

const listeners = ({ route }) => ({ focus: () => markUsed(route.name) });

// The stack itself must not wait: mounted late, it forgets a deep link.
const screenLayout = ({ children }) => <OnceLaunched>{children}</OnceLaunched>;

export const Navigator = () => {
  const colors = useColors();

  useFollowRegion();
  useEffect(() => onStorageChangedElsewhere(readAgain), []);

  // Soon after launch, so that someone who is offline by the time they open Currency has fresh rates.
  useEffect(() => {
    const timer = setTimeout(() => refreshRates(), AFTER_LAUNCH);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Launch>
      <Stack
        screenLayout={screenLayout}
        unstable_screenErrorBoundary={ErrorScreen}
        screenListeners={listeners}
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which would fight the slider and the keys.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.page },
        }}
      />
    </Launch>
  );
};

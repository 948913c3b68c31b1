import { Stack } from "expo-router";
import { useEffect } from "react";
import { readAgain } from "../state/storage";
import { refreshRates } from "../tools/currency/rateCache";
import { onStorageChangedElsewhere } from "../ui/host";
import { useColors } from "../ui/theme";
import { markUsed } from "./toolOrder";
import { useIsReady } from "./useIsReady";

const RATES_DELAY = 1000;

const listeners = ({ route }) => ({ focus: () => markUsed(route.name) });

export const Navigator = () => {
  const colors = useColors();
  const isReady = useIsReady();

  useEffect(() => onStorageChangedElsewhere(readAgain), []);

  // Soon after launch, so that someone who first opens Currency offline has rates.
  useEffect(() => {
    const timer = setTimeout(() => refreshRates(), RATES_DELAY);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack
      // The stack itself must not wait: mounted late, it forgets a deep link.
      screenLayout={({ children }) => (isReady ? children : null)}
      screenListeners={listeners}
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
};

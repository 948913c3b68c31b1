import { Stack } from "expo-router";
import { useEffect } from "react";
import { refreshRates } from "../tools/currency/rateCache";
import { StorageGate } from "../ui/StorageGate";
import { useColors } from "../ui/theme";
import { markUsed, toolOrder } from "./toolOrder";

const RATES_DELAY = 1000;

const listeners = ({ route }) => ({ focus: () => markUsed(route.name) });

export const Navigator = () => {
  const colors = useColors();

  // Soon after launch, so that someone who first opens Currency offline has rates.
  useEffect(() => {
    const timer = setTimeout(() => refreshRates(), RATES_DELAY);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StorageGate isLoading={toolOrder.useIsLoading()}>
      <Stack
        screenListeners={listeners}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
        }}
      />
    </StorageGate>
  );
};

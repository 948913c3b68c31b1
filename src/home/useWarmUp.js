import { useFocusEffect } from "expo-router";
import { deviceClock } from "../time/deviceClock";

const AFTER_DRAWING = 250;

const warmUp = () => {
  const timer = setTimeout(() => deviceClock(), AFTER_DRAWING);
  return () => clearTimeout(timer);
};

/** An engine is slow to start its time zone data. This does it while the user is choosing a tool. */
export const useWarmUp = () => useFocusEffect(warmUp);

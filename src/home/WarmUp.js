import { useFocusEffect } from "expo-router";
import { deviceClock } from "../time/deviceClock";

const AFTER_DRAWING = 250;

const warmUp = () => {
  const timer = setTimeout(() => deviceClock(), AFTER_DRAWING);
  return () => clearTimeout(timer);
};

/**
 * An engine is slow to start its time zone data, so this does it while the user
 * is choosing a tool. It is no hook, as useFocusEffect renders its caller twice.
 */
export const WarmUp = () => {
  useFocusEffect(warmUp);
  return null;
};

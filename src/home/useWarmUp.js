import { useFocusEffect } from "expo-router";
import { deviceMarks } from "../numbers/marks";
import { deviceClock } from "../time/deviceClock";

const PAUSE = 120;

// What is slow the first time, in steps short enough not to hold up a tap.
const steps = [() => deviceMarks(), () => deviceClock()];

const warmUp = () => {
  let isStopped = false;
  const next = async () => {
    if (isStopped || steps.length === 0) return;
    await steps.shift()();
    setTimeout(next, PAUSE);
  };
  const timer = setTimeout(next, 2 * PAUSE);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/** Prepares for the tools while the user is choosing one, and never once a tool is open. */
export const useWarmUp = () => useFocusEffect(warmUp);

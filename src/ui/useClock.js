import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { readClock } from "../time/deviceClock";

const SECOND = 1000;

/**
 * `{ now, device, today }`, renewed on the minute and when the device's zone
 * or time is changed. No event reports those changes everywhere, so it looks
 * once a second, and only while its screen can be seen.
 */
export const useClock = () => {
  const [clock, setClock] = useState(readClock);

  useFocusEffect(
    useCallback(() => {
      let timer;
      const look = () => {
        clearTimeout(timer);
        if (AppState.currentState === "background") return;
        const next = readClock();
        setClock((last) =>
          last.now === next.now && last.device === next.device ? last : next,
        );
        timer = setTimeout(look, SECOND - (Date.now() % SECOND));
      };
      look();
      const subscription = AppState.addEventListener("change", look);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, []),
  );

  return clock;
};

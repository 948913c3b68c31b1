import { SplashScreen } from "expo-router";
import { createContext, use, useEffect, useState } from "react";
import { toolOrder } from "../home/toolOrder";
import { drafts } from "../state/drafts";
import { settings } from "../state/settings";
import { useIsLoading } from "../state/storage";
import { useFontsSettled } from "../ui/platform/fonts";

export const LONGEST_WAIT = 1000;

// Naming a store opens it, which starts its read.
[settings, toolOrder, drafts].forEach((stored) => stored.settled());

SplashScreen.preventAutoHideAsync();

/**
 * Whether the fonts, the theme and the tile order are there, so that the first
 * screen does not flash. Slow storage does not lock the user out: after a
 * second the app opens without it.
 */
const useIsReady = () => {
  const hasFonts = useFontsSettled();
  const loading = [
    useIsLoading(settings),
    useIsLoading(toolOrder),
    useIsLoading(drafts),
  ];
  const [hasWaited, setHasWaited] = useState(false);
  const isReady = hasFonts && (hasWaited || !loading.includes(true));

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
      return undefined;
    }
    const timer = setTimeout(() => setHasWaited(true), LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [isReady]);

  return isReady;
};

const ReadyContext = createContext(false);

/** It goes around the stack, which would be slow to render again at each step of the launch. */
export const Launch = ({ children }) => (
  <ReadyContext value={useIsReady()}>{children}</ReadyContext>
);

export const OnceLaunched = ({ children }) => use(ReadyContext) && children;

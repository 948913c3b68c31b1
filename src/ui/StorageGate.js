import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";
import { drafts } from "../state/drafts";
import { settings } from "../state/settings";
import { readAgain } from "../state/storage";
import { useFontsSettled } from "./fonts";
import { onStorageChangedElsewhere } from "./host";

const LONGEST_WAIT = 1000;

SplashScreen.preventAutoHideAsync();

/**
 * Holds the first screen back until the fonts, the theme and whatever else
 * `isLoading` waits for are there, so that nothing flashes. Slow storage does
 * not lock the user out: after a second the app opens without it.
 */
export const StorageGate = ({ isLoading, children }) => {
  const hasFonts = useFontsSettled();
  const waiting = [isLoading, settings.useIsLoading(), drafts.useIsLoading()];
  const [hasWaited, setHasWaited] = useState(false);
  const isOpen = hasFonts && (hasWaited || !waiting.includes(true));

  useEffect(() => {
    if (isOpen) {
      SplashScreen.hide();
      return undefined;
    }
    const timer = setTimeout(() => setHasWaited(true), LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [isOpen]);

  useEffect(() => onStorageChangedElsewhere(readAgain), []);

  return isOpen ? children : null;
};

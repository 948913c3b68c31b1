import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { create } from "zustand";

const SPOTLIGHT_TIME = 2500;

const useSpotlight = create(() => null);

/** Has the list scroll to a zone's row and light it up. */
export const spotlight = (zone) =>
  useSpotlight.setState(zone && { id: zone.id }, true);

/** The id of the row that is lit. It goes out once the list has been in front for a while. */
export const useLitId = () => {
  const lit = useSpotlight();
  useFocusEffect(
    useCallback(() => {
      const timer = lit && setTimeout(() => spotlight(null), SPOTLIGHT_TIME);
      return () => clearTimeout(timer);
    }, [lit]),
  );
  return lit?.id;
};

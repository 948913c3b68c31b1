import { create } from "zustand";

/** The row that the list should scroll to and light up: `{ id }` or null. */
export const useSpotlight = create(() => null);

export const spotlight = (zone) =>
  useSpotlight.setState(zone && { id: zone.id }, true);

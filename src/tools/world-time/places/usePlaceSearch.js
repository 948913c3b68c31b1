import * as loaded from "./searchPlaces";

/** A phone has the places in its one bundle. */
export const usePlaceSearch = () => ({ loaded });

import { webChunk } from "../../../ui/platform/webChunk";

/** The list of places is large, so a browser fetches it only for the picker. */
export const usePlaceSearch = webChunk(() => import("./searchPlaces"));

import weekends from "../data/weekends.json";
import { currentName } from "./zoneNames";

const byZone = new Map(Object.entries(weekends.zones));

/** The weekend in a zone's country, from 0 for Sunday to 6 for Saturday. A zone always gives the same array. */
export const weekendOf = (ianaZone) =>
  byZone.get(currentName(ianaZone)) ?? weekends.usual;

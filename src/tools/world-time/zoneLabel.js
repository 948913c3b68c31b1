import { cityIn } from "../../time/cityIn";
import { formatUtcOffset } from "../../time/offsets";
import { currentName, placeOfHere } from "./rules/zoneNames";

/** A name for a zone that a device is set to: its city or, with none, its `offset`. */
export const labelOfZone = (zone, offset) =>
  placeOfHere(zone) ? cityIn(currentName(zone)) : formatUtcOffset(offset);

import { listOf, recordOf, text, when } from "../../state/shapes";
import { createStored } from "../../state/storage";
import { currentName } from "./rules/zoneNames";
import { numbered } from "./zoneList";

const zoneRecords = listOf(
  recordOf({
    id: text,
    ianaZone: text,
    label: text,
    position: when(Number.isInteger),
  }),
  (zone) => currentName(zone.ianaZone),
);

export const savedZones = createStored({
  name: "world-zones",
  initial: [],
  shape: (data, onDropped) => {
    const zones = zoneRecords(data, onDropped);
    return zones && numbered(zones.sort((a, b) => a.position - b.position));
  },
});

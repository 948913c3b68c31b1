import { router } from "expo-router";
import { create } from "zustand";
import { patched } from "../../state/records";
import { listOf, recordOf, text, when } from "../../state/shapes";
import { createStored } from "../../state/storage";
import { offerUndo, showToast } from "../../ui/feedback/toast";
import { currentName } from "./rules/zoneNames";
import {
  numbered,
  refusalOf,
  withoutZone,
  withZone,
  withZoneMoved,
} from "./zoneList";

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

/** The row that the list should scroll to and light up: `{ id }` or null. */
export const useSpotlight = create(() => null);

export const spotlight = (zone) =>
  useSpotlight.setState(zone && { id: zone.id }, true);

export const toZoneList = () => router.dismissTo("/world-time");

/** Adds a zone and returns true, or tells the user why not. */
export const addZone = (zone) => {
  const { message, holder } = refusalOf(savedZones.get(), zone.ianaZone) ?? {};
  if (holder) {
    showToast(message, {
      detail: `That zone is your “${holder.label}” row.`,
      action: { label: "Show", onPress: toZoneList },
    });
    spotlight(holder);
  } else if (message) {
    showToast(message);
  } else {
    savedZones.update((zones) => withZone(zones, zone));
    spotlight(zone);
  }
  return !message;
};

export const deleteZone = (zone) => {
  savedZones.update((zones) => withoutZone(zones, zone.id));
  offerUndo(`Deleted ${zone.label}`, () => addZone(zone));
};

export const moveZone = (id, index) =>
  savedZones.update((zones) => withZoneMoved(zones, id, index));

export const renameZone = (id, label) =>
  savedZones.update((zones) => patched(zones, id, { label }));

// What the user can do to the list, with the replies that they get.
import { router } from "expo-router";
import { patched } from "../../state/records";
import { showToast } from "../../ui/feedback/toast";
import { offerUndo } from "../../ui/feedback/undo";
import { savedZones } from "./savedZones";
import { spotlight } from "./spotlight";
import { refusalOf, withoutZone, withZone, withZoneMoved } from "./zoneList";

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

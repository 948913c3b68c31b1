import { create } from "zustand";
import { onDataCleared } from "../../../state/storage";
import { showToast } from "../../../ui/feedback/toast";
import { useClock } from "../../../ui/useClock";
import { UNKNOWN_ZONE } from "../clockFace";
import { timelineOf } from "../rules/zoneRules";
import { dayAround } from "./daySteps";

// It outlives the screen, but not the app. `draft` is the text of one of the
// panel's fields, while that is being typed or is no good.
const NO_CHOICE = { zoneId: null, time: null, draft: null };
const useChoice = create(() => NO_CHOICE);

onDataCleared(() => useChoice.setState(NO_CHOICE));

/** Moves the list to a chosen time, or with null to now. */
export const chooseTime = (time) => useChoice.setState({ time, draft: null });

/** A finger reports many places within one step, and only the first draws anything. */
export const chooseInstant = (instant) => {
  const { time, draft } = useChoice.getState();
  if (draft || instant !== time?.instant) chooseTime({ instant });
};

/** Reads the panel in a row's zone, or with none in the device's. */
export const chooseZone = (zone) => {
  if (zone && !timelineOf(zone.ianaZone)) showToast(UNKNOWN_ZONE);
  else useChoice.setState({ zoneId: zone?.id, draft: null });
};

export const setDraft = (draft) => useChoice.setState({ draft });

/** The `moment` that the rows show, and the panel's `zone`, in which it is read. */
export const useComparison = (zones) => {
  const { now, device } = useClock();
  const { zoneId, time, draft } = useChoice();
  const zone = zones.find(({ id }) => id === zoneId);
  const timeline = zone ? timelineOf(zone.ianaZone) : device.timeline;
  const instant = time?.instant ?? now;

  return {
    moment: {
      instant,
      device,
      isComparing: time !== null,
      panelTimeline: timeline,
      ...dayAround({ timeline, instant }),
    },
    zone,
    // These two hold only in the zone in which they were entered.
    skipped: time?.timeline === timeline ? time.skipped : undefined,
    draft: draft?.timeline === timeline ? draft : undefined,
  };
};

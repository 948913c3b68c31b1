import { useState } from "react";
import { showToast } from "../../../ui/feedback/toast";
import { useClock } from "../../../ui/useClock";
import { UNKNOWN_ZONE } from "../clockFace";
import { timelineOf } from "../rules/zoneRules";
import { dayAround } from "./daySteps";

/**
 * The `moment` that the rows show, and the panel's `zone`, in which it is read.
 * `chooseTime(null)` returns to now, and `chooseZone()` to the device's zone.
 */
export const useComparison = (zones) => {
  const { now, device } = useClock();
  const [{ zoneId, time }, setChoice] = useState({ time: null });
  // An empty list has no panel, so what was chosen in it goes too.
  if (zones.length === 0 && (zoneId || time)) setChoice({ time: null });

  const zone = zones.find(({ id }) => id === zoneId);
  const timeline = zone ? timelineOf(zone.ianaZone) : device.timeline;

  const instant = time?.instant ?? now;
  const moment = {
    instant,
    device,
    isComparing: time !== null,
    panelTimeline: timeline,
    ...dayAround({ timeline, instant }),
  };

  const chooseZone = (next) => {
    if (next && !timelineOf(next.ianaZone)) showToast(UNKNOWN_ZONE);
    else setChoice((last) => ({ ...last, zoneId: next?.id }));
  };

  return {
    moment,
    zone,
    // A time is skipped only in the zone in which it was entered.
    skipped: time?.timeline === timeline ? time.skipped : undefined,
    chooseZone,
    chooseTime: (next) =>
      setChoice((last) => ({ ...last, time: next && { ...next, timeline } })),
  };
};

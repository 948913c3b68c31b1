import { getCalendars } from "expo-localization";
import { engineOffsets } from "./engineOffsets";
import { createTimeline } from "./timeline";
import { dayOf, MINUTE } from "./wallTime";

const dateOffsets = (instant) => -new Date(instant).getTimezoneOffset();

// Browsers do not tell expo-localization which clock they use.
const localeUses24Hours = () =>
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
    .hour12;

let clock;
let clockSettings;

/**
 * The clock that the device shows, by its own rules even where they are stale:
 * `{ zone, timeline, uses24Hours }`. It is the same object until a setting changes.
 */
export const deviceClock = () => {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const settings = `${timeZone} ${uses24hourClock}`;
  if (settings !== clockSettings) {
    clockSettings = settings;
    clock = {
      zone: timeZone ?? "",
      timeline: createTimeline(engineOffsets(timeZone) ?? dateOffsets),
      uses24Hours: uses24hourClock ?? localeUses24Hours(),
    };
  }
  return clock;
};

/** The present minute, the device's clock, and the calendar day that it shows. */
export const readClock = () => {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  const device = deviceClock();
  return { now, device, today: dayOf(device.timeline.wallAt(now)) };
};

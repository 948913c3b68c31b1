import { formatUtcOffset } from "../../../time/offsets";
import { dayOf, formatShortDate, formatTime } from "../../../time/wallTime";
import { placeOfHere } from "../rules/zoneNames";
import { timelineOf } from "../rules/zoneRules";

/** A line for the device and for each zone that it knows: "Tokyo: Fri 15 Jan 2027, 03:00 (UTC+9)". */
export const formatTimes = ({ zones, instant, device }) =>
  [
    [`Here${placeOfHere(device.zone)}`, device.timeline],
    ...zones.map(({ label, ianaZone }) => [label, timelineOf(ianaZone)]),
  ]
    .filter(([, timeline]) => timeline)
    .map(([label, timeline]) => {
      const wall = timeline.wallAt(instant);
      const date = `${formatShortDate(wall)} ${dayOf(wall).slice(0, 4)}`;
      return `${label}: ${date}, ${formatTime(wall, device.uses24Hours)} (${formatUtcOffset(timeline.offsetAt(instant))})`;
    })
    .join("\n");

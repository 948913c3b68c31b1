import { remembered } from "../../memo/remembered";
import {
  formatDifference,
  formatLength,
  formatUtcOffset,
} from "../../time/offsets";
import {
  DAY,
  dayNumber,
  MINUTE,
  minuteOfDay,
  formatLongDate,
  formatShortDate,
  formatTime,
} from "../../time/wallTime";

const NOTICE_DAYS = 14;
const [DAWN, DUSK] = [6 * 60, 18 * 60];

const RELATIVE_DAYS = {
  "-2": "2 days behind",
  "-1": "Yesterday",
  1: "Tomorrow",
  2: "2 days ahead",
};

const formatDay = remembered((day) => formatShortDate(day * DAY));

const describeChange = ({ at, before, after }) => {
  const wall = at + before * MINUTE;
  const direction = after > before ? "forward" : "back";
  return {
    wall,
    text: `Clocks go ${direction} ${formatLength(after - before)} on ${formatLongDate(wall)}`,
  };
};

const formatNotice = remembered(
  (change) => change && describeChange(change).text.replace(/ \d+$/, ""),
);

/** The next clock change within a year, in full. */
export const formatNextChange = ({ timeline, instant, device }) => {
  const change = timeline.nextChange(instant, 366);
  if (!change) return "None in the next 12 months";
  const { wall, text } = describeChange(change);
  return `${text} at ${formatTime(wall, device.uses24Hours)}`;
};

/** All that a row says about a zone at an instant. */
export const clockFace = ({ timeline, instant, device }) => {
  const offset = timeline.offsetAt(instant);
  const deviceOffset = device.timeline.offsetAt(instant);
  const wall = instant + offset * MINUTE;
  const day = dayNumber(wall);
  const daysAhead = day - dayNumber(instant + deviceOffset * MINUTE);
  const minute = minuteOfDay(wall);

  return {
    time: formatTime(wall, device.uses24Hours),
    date:
      daysAhead === 0
        ? formatDay(day)
        : `${RELATIVE_DAYS[daysAhead]}, ${formatDay(day)}`,
    isDaytime: minute >= DAWN && minute < DUSK,
    utcOffset: formatUtcOffset(offset),
    difference: formatDifference(offset - deviceOffset),
    isDaylightTime: timeline.isDaylightAt(instant),
    notice: formatNotice(timeline.nextChange(instant, NOTICE_DAYS)),
  };
};

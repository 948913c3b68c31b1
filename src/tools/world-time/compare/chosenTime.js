// A chosen time is `{ instant, skipped }`. `skipped` is the wall time that was
// entered, if the zone's clocks jump over it.
import { isDay } from "../../../time/days";
import { formatUtcOffset } from "../../../time/offsets";
import { formatShortDate, formatTime, isTime } from "../../../time/wallTime";

const [FIRST_DAY, LAST_DAY] = ["1973-01-01", "2099-12-31"];

/** What is wrong with the text of each of the panel's fields, if anything. */
export const FAULTS = {
  date: (day) => {
    if (!day) return "Enter a date.";
    return isDay(day) && day >= FIRST_DAY && day <= LAST_DAY
      ? undefined
      : "Years 1973 to 2099.";
  },
  time: (time) => (isTime(time) ? undefined : "Enter a time."),
};

/** The time at which a zone's clocks read `wall`, entered while the list shows `instant`. */
export const timeEntered = ({ timeline, instant, wall }) => {
  const [first, second = first] = timeline.instantsAt(wall);
  if (first === undefined)
    return { instant: timeline.instantAt(wall), skipped: wall };
  // An edit within a repeated hour stays in that hour.
  const isInSecond = timeline.instantsAt(timeline.wallAt(instant))[0] < instant;
  return { instant: isInSecond ? second : first };
};

/**
 * What to say of a time that is skipped or comes twice: `{ text, other }`,
 * where `other` is `{ label, instant }` for the one that is not shown.
 */
export const remarkOn = ({ timeline, instant, skipped, device }) => {
  const wall = timeline.wallAt(instant);
  const time = formatTime(wall, device.uses24Hours);
  if (skipped !== undefined) {
    return {
      text: `Clocks skip ${formatTime(skipped, device.uses24Hours)} on ${formatShortDate(skipped)}, so this is ${time}.`,
    };
  }
  const [first, second] = timeline.instantsAt(wall);
  if (second === undefined) return undefined;
  const isFirst = instant === first;
  return {
    text: `${time} comes twice. This is the ${isFirst ? "first" : "second"} (${formatUtcOffset(timeline.offsetAt(instant))}).`,
    other: isFirst
      ? { label: "Show second", instant: second }
      : { label: "Show first", instant: first },
  };
};

import { DAY, MINUTE, startOfDay } from "../../../time/wallTime";

export const STEP = 15 * MINUTE;

/** The instants at which a zone's day starts and ends, around an instant in it. */
export const dayAround = ({ timeline, instant }) => {
  const midnight = startOfDay(timeline.wallAt(instant));
  return {
    start: timeline.instantAt(midnight),
    end: timeline.instantAt(midnight + DAY),
  };
};

/** A day's 15-minute steps, 92 or 100 of them when the clocks change, and the one that holds an instant. */
export const daySteps = ({ start, end, instant }) => {
  const last = Math.ceil((end - start) / STEP) - 1;
  return { last, step: Math.min(Math.floor((instant - start) / STEP), last) };
};

/** The step of a day that is nearest to a `share` of it, from 0 to 1. */
export const instantAlong = ({ start, end }, share) => {
  const instant = start + share * (end - start) + STEP / 2;
  return start + daySteps({ start, end, instant }).step * STEP;
};

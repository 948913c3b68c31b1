import { DAY, dayOf, midnightOf, MINUTE } from "../../time/wallTime";

export const STEP = 15 * MINUTE;

/** The 15-minute steps of the day that holds an instant: 92 or 100 of them when the clocks change. */
export const daySteps = ({ timeline, instant }) => {
  const day = dayOf(timeline.wallAt(instant));
  const start = timeline.instantAt(midnightOf(day));
  const end = timeline.instantAt(midnightOf(day) + DAY);
  return {
    day,
    start,
    count: Math.ceil((end - start) / STEP),
    step: Math.floor((instant - start) / STEP),
  };
};

/** The step of another day at which the clock reads as it does at `instant`. */
export const sameTimeOn = ({ timeline, instant, day }) => {
  const sinceMidnight = ((timeline.wallAt(instant) % DAY) + DAY) % DAY;
  const same = timeline.instantAt(
    midnightOf(day) + Math.floor(sinceMidnight / STEP) * STEP,
  );
  // Where the day's last hour is skipped, its last step is the nearest.
  return Math.min(same, timeline.instantAt(midnightOf(day) + DAY) - STEP);
};

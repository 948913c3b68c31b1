import { remembered } from "../memo/remembered";
import { DAY, MINUTE } from "./wallTime";

// Time is cut into spans shorter than any gap between two changes of a zone's
// clocks, so a span whose ends agree holds no change.
const SPAN = 6 * DAY;
const SPANS_IN_A_YEAR = 61;
// No zone keeps its lowest offset for less than four weeks.
const SPANS_BETWEEN_SAMPLES = 4;

/** A zone's offsets through time, asking the slow `readOffset` as seldom as it can. */
export const createTimeline = (readOffset) => {
  const spanOf = (instant) => Math.floor(instant / SPAN);
  const offsetAtStart = remembered((span) => readOffset(span * SPAN));

  const changeIn = remembered((span) => {
    const before = offsetAtStart(span);
    const after = offsetAtStart(span + 1);
    if (before === after) return { at: Infinity, before, after };
    let early = (span * SPAN) / MINUTE;
    let late = early + SPAN / MINUTE;
    while (late - early > 1) {
      const middle = Math.floor((early + late) / 2);
      if (readOffset(middle * MINUTE) === before) early = middle;
      else late = middle;
    }
    return { at: late * MINUTE, before, after };
  });

  const lowestAfter = remembered((span) => {
    let lowest = Infinity;
    // The samples fall on shared spans, so that neighbouring days reuse them.
    const first = span + SPANS_BETWEEN_SAMPLES - (span % SPANS_BETWEEN_SAMPLES);
    for (
      let next = first;
      next <= span + SPANS_IN_A_YEAR;
      next += SPANS_BETWEEN_SAMPLES
    ) {
      lowest = Math.min(lowest, offsetAtStart(next));
    }
    return lowest;
  });

  const offsetAt = (instant) => {
    const { at, before, after } = changeIn(spanOf(instant));
    return instant < at ? before : after;
  };

  const wallAt = (instant) => instant + offsetAt(instant) * MINUTE;

  return {
    offsetAt,
    wallAt,

    /** The first instant at which the clocks read `wall`, or have jumped past it. */
    instantAt: (wall) => {
      const early = wall - offsetAt(wall - DAY) * MINUTE;
      const late = wall - offsetAt(wall + DAY) * MINUTE;
      return wallAt(early) !== wall && wallAt(late) === wall ? late : early;
    },

    /** Whether the offset is above the lowest of the next 12 months. */
    isDaylightAt: (instant) => offsetAt(instant) > lowestAfter(spanOf(instant)),

    /** The next `{ at, before, after }` within so many days, if there is one. */
    nextChange: (instant, days) => {
      const limit = instant + days * DAY;
      for (let span = spanOf(instant); span <= spanOf(limit); span++) {
        const change = changeIn(span);
        if (change.at > instant && change.at <= limit) return change;
      }
      return undefined;
    },
  };
};

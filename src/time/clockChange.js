import { MINUTE } from "./wallTime";

/**
 * A change from the offset `before` to the offset `after`, somewhere past the
 * instant `early` and by the instant `late`. The two close in on it only as far
 * as a question needs, since each step asks the slow `readOffset`.
 */
export const createChange = ({ early, late, before, after, readOffset }) => {
  const lookAt = (instant) => {
    if (readOffset(instant) === before) early = instant;
    else late = instant;
  };

  /** The wall time at which the old clock stops, rounded down to a MINUTE or a DAY. */
  const wallTo = (unit) => {
    const shift = before * MINUTE;
    const first = Math.floor((early + MINUTE + shift) / unit);
    const last = Math.floor((late + shift) / unit);
    if (first === last) return last * unit;
    lookAt(Math.ceil((first + last) / 2) * unit - shift - MINUTE);
    return wallTo(unit);
  };

  const hasHappenedBy = (instant) => {
    while (instant >= early + MINUTE && instant < late)
      lookAt(early + Math.floor((late - early) / MINUTE / 2) * MINUTE);
    return instant >= late;
  };

  return { before, after, wallTo, hasHappenedBy };
};

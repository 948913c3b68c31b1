import { DAY, MINUTE } from "./wallTime";

// Neighbours change their clocks on one day, so the last two days found are tried first.
let daysFound = [];

/** Where to split the days after `first` up to `last`: beside one that was found, if there is one. */
const splitOf = (first, last) => {
  const days = Array.from({ length: last - first }, (_, at) => first + 1 + at);
  const likely = days.filter(
    (day) => daysFound.includes(day) || daysFound.includes(day - 1),
  );
  const choices = likely.length > 0 ? likely : days;
  return choices[Math.floor(choices.length / 2)];
};

/**
 * A change from the offset `before` to the offset `after`, somewhere past the
 * instant `early` and by the instant `late`. The two close in on it only as far
 * as a question needs, since each step asks the slow `readOffset`.
 */
export const createChange = ({ early, late, before, after, readOffset }) => {
  const shift = before * MINUTE;

  const lookAt = (instant) => {
    if (readOffset(instant) === before) early = instant;
    else late = instant;
  };

  /** The wall time at which the old clock stops, rounded down to a MINUTE or a DAY. */
  const wallTo = (unit) => {
    const first = Math.floor((early + MINUTE + shift) / unit);
    const last = Math.floor((late + shift) / unit);
    if (first === last) {
      if (unit === DAY && daysFound[0] !== last)
        daysFound = [last, daysFound[0]];
      return last * unit;
    }
    const split =
      unit === DAY ? splitOf(first, last) : Math.ceil((first + last) / 2);
    lookAt(split * unit - shift - MINUTE);
    return wallTo(unit);
  };

  // One look answers a lone question. More of them mean a moving clock, which halving serves best.
  let wasAsked = false;
  const hasHappenedBy = (instant) => {
    const isOpen = () => instant >= early + MINUTE && instant < late;
    if (isOpen()) wallTo(DAY);
    while (isOpen()) {
      const next = wasAsked ? (early + late) / 2 : instant;
      lookAt(Math.floor(next / MINUTE) * MINUTE);
      wasAsked = true;
    }
    return instant >= late;
  };

  return { before, after, wallTo, hasHappenedBy };
};

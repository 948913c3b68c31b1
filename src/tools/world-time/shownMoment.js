import { create } from "zustand";

// The moment reaches the rows past the sortable list, so that a tick renders
// only their text and cannot disturb a drag.
const useMoments = create(() => ({}));

// Rows differ in height, so those just out of sight count as in sight.
const SPARE_ROWS = 1;

const isAsleep = ({ inSight: [first, last] = [] }, position) =>
  position < first - SPARE_ROWS || position > last + SPARE_ROWS;

/**
 * Shows `{ instant, device, isNow }`. While the slider moves, only the rows
 * `inSight`, from one position to another, follow it; the others sleep.
 */
export const showMoment = (moment, inSight) =>
  useMoments.setState(({ settled }) => ({
    moment,
    inSight,
    settled: inSight ? settled : moment,
  }));

export const useMomentAt = (position) =>
  useMoments((state) =>
    isAsleep(state, position) ? state.settled : state.moment,
  );

export const useIsAsleep = (position) =>
  useMoments((state) => isAsleep(state, position));

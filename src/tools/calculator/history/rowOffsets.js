export const USUAL_HEIGHT = 72;

// By id, and kept while the user goes to the calculator and back.
const heights = new Map();
let measures = 0;

export const measureRow = (id, height) => {
  // A browser reports 0 for a row that has gone.
  if (height > 0) heights.set(id, height);
  measures++;
};

/** Where the rows of these entries lie, as far as they have been measured. */
export const rowOffsetsOf = (entries) => {
  let offsets;
  let asOf;
  const heightOf = (index) => heights.get(entries[index]?.id) ?? USUAL_HEIGHT;

  const offsetOf = (index) => {
    if (asOf !== measures) [offsets, asOf] = [[0], measures];
    for (let next = offsets.length; next <= index; next++)
      offsets.push(offsets[next - 1] + heightOf(next - 1));
    return offsets[index];
  };

  return {
    offsetOf,
    layoutOf: (_, index) => ({
      index,
      length: heightOf(index),
      offset: offsetOf(index),
    }),
    indexAt: (y) => {
      let index = 0;
      while (offsetOf(index + 1) <= y) index++;
      return index;
    },
  };
};

/** The `index` and `y` at which a list opens at a kept place. */
export const resumeAt = (place, entries) => {
  if (!place) return { index: 0, y: 0 };
  const before = rowOffsetsOf(place.entries);
  const top = before.indexAt(place.y);
  // If the entry at the top was deleted, the next has taken its place.
  const found = entries.findIndex(({ id }) => id === place.entries[top]?.id);
  const index = found < 0 ? top : found;
  const into = place.y - before.offsetOf(top);
  return { index, y: rowOffsetsOf(entries).offsetOf(index) + into };
};

export const USUAL_HEIGHT = 72;

/** Where the rows of a list lie, from the `heights` that are known by index. */
const createRowOffsets = (heights) => {
  const offsets = [0];
  const heightOf = (index) => heights[index] ?? USUAL_HEIGHT;

  const offsetOf = (index) => {
    for (let next = offsets.length; next <= index; next++)
      offsets.push(offsets[next - 1] + heightOf(next - 1));
    return offsets[index];
  };

  return {
    heights,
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
    measure: (index, height) => {
      heights[index] = height;
      offsets.length = Math.min(offsets.length, index + 1);
    },
  };
};

/** The `rows` of a list that opens at a kept place, and the `index` and `y` to open at. */
export const resumeAt = (place, entries) => {
  if (!place) return { rows: createRowOffsets([]), index: 0, y: 0 };
  // If the entry at the top was deleted, the next has taken its place.
  const found = entries.findIndex(({ id }) => id === place.id);
  const index = found < 0 ? place.index : found;
  // Sums that were saved meanwhile have moved the rows down.
  const shift = index - place.index;
  const rows = createRowOffsets(
    entries.map((_, row) => place.heights[row - shift]),
  );
  return { rows, index, y: rows.offsetOf(index) + place.into };
};

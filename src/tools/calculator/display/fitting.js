import { textWidth } from "../../../ui/textWidth";

/** The font size at which a text fills `room`, in even steps from `largest` to `smallest`. */
export const fitText = (text, room, largest, smallest) => {
  const fitting = 2 * Math.floor(room / textWidth(text) / 2);
  const fontSize = Math.max(smallest, Math.min(largest, fitting));
  return { fontSize, overflows: fitting < smallest };
};

/** The caret position nearest to a point so many ems along the shown cells. */
export const caretAt = (shownCells, ems) => {
  let start = 0;
  const index = shownCells.findIndex((shown) => {
    const width = textWidth(shown);
    start += width;
    return ems < start - width / 2;
  });
  return index < 0 ? shownCells.length : index;
};

// Breaks a sum into lines: `{ start, end, shown, text, ems }`, with the range
// of its cells, the text of each and of all, and its width.
import { textWidth } from "../../../ui/textWidth";
import { endsOperand, isOperator } from "../sum/cells";
import { formatCells } from "../sum/formatCells";

const mayBreakAt = (cells, index) =>
  (isOperator(cells[index]) || cells[index] === "(") &&
  endsOperand(cells[index - 1]);

/** The line that starts at a cell. It takes whole terms while they fit, and one at least. */
const lineAt = (cells, start, { format, room }) => {
  const line = { start, end: start, shown: [], text: "", ems: 0 };
  while (line.end < cells.length) {
    let end = line.end + 1;
    while (end < cells.length && !mayBreakAt(cells, end)) end++;
    const shown = formatCells(cells, format, line.end, end);
    const text = shown.join("");
    const ems = line.ems + textWidth(text);
    if (ems > room && line.end > start) break;
    line.shown.push(...shown);
    line.text += text;
    line.ems = ems;
    line.end = end;
  }
  return line;
};

/** How many cells two sums share at their start, and then at their end. */
const sharedEnds = (a, b) => {
  const most = Math.min(a.length, b.length);
  let head = 0;
  let tail = 0;
  while (head < most && a[head] === b[head]) head++;
  while (
    head + tail < most &&
    a[a.length - 1 - tail] === b[b.length - 1 - tail]
  )
    tail++;
  return { head, tail };
};

/**
 * Returns a function that wraps cells in a `space` of `{ format, room }`, with
 * the room in ems. It keeps its last lines, so a key rewraps only those near it.
 */
export const createWrapper = (space) => {
  let last = { cells: [], lines: [] };

  return (cells) => {
    const { head, tail } = sharedEnds(last.cells, cells);
    const growth = cells.length - last.cells.length;
    // Where a line ends depends on the first term of the next.
    const touched = last.lines.findIndex(({ end }) => end >= head);
    const lines = last.lines.slice(0, Math.max(touched - 1, 0));

    let start = lines.at(-1)?.end ?? 0;
    do {
      const old =
        start > cells.length - tail &&
        last.lines.find((line) => line.start === start - growth);
      const line = old
        ? { ...old, start, end: old.end + growth }
        : lineAt(cells, start, space);
      lines.push(line);
      start = line.end;
    } while (start < cells.length);

    last = { cells, lines };
    return lines;
  };
};

/** The line that shows the caret. Between two lines, that is the first. */
export const lineOfCaret = (lines, caret) =>
  lines.findIndex(({ end }) => caret <= end);

/** The caret nearest to a point so many ems from a line's right end. */
export const caretInLine = ({ start, shown }, fromRight) => {
  // The start of a later line is the end of the one above, and would show there.
  const least = start === 0 ? 0 : 1;
  let count = shown.length;
  for (let rest = fromRight; count > least; count--) {
    const width = textWidth(shown[count - 1]);
    if (rest < width / 2) break;
    rest -= width;
  }
  return start + count;
};

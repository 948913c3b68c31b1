import { quoted, readAmount } from "../../../numbers/reading/amount";
import { gridOf } from "./grid";
import { ask, refuse } from "./outcomes";
import { readRange } from "./readRange";
import { readSum } from "./readSum";

export const NOTHING_TO_PASTE = "There is nothing to paste.";

const LONGEST_TEXT = 30_000;

const goesOn = (piece, next) =>
  /([-+*×/÷(=]|\bx)$/.test(piece) || /^([-+*×/÷)=]|x\b)/.test(next);

/** Whether pieces may be one sum, broken at its operators. Between tabs, a minus is no sign of that. */
const mayBeSum = (pieces, hasTabs) =>
  (!hasTabs || pieces.some((piece) => /^[+*×x/÷=]$/.test(piece))) &&
  pieces.slice(1).every((next, index) => goesOn(pieces[index], next)) &&
  !/[-+]$/.test(pieces.at(-1));

const readPieces = (grid, pieces, marks) => {
  const range = readRange(grid, marks);
  const hasTabs = grid.some((row) => row.length > 1);
  const sum = mayBeSum(pieces, hasTabs) && readSum(pieces.join(" "), marks);
  if (!sum || sum.refusal) return range;
  if (range.refusal) return sum;

  // Both make sense, and differ if a minus ends a line. Only a bank's is surely a sign.
  if (pieces.some((piece) => /\d.* -$/.test(piece))) return sum;
  const open = pieces.find(
    (piece) => /\d-$/.test(piece) && readAmount(piece, marks).refusal,
  );
  return open
    ? ask(
        `What does ${quoted(open)} mean?`,
        "Its minus may be its own sign, or take the next number away.",
        { "It is negative": () => range, "Take away": () => sum },
      )
    : range;
};

/**
 * Reads a pasted number, sum or range as `{ cells }`, `{ refusal }` or
 * `{ question }`. A range also gives the `count` of its amounts.
 */
export const readPaste = (pasted, marks) => {
  if (pasted.length > LONGEST_TEXT) return refuse("That text is too long.");
  const grid = gridOf(pasted, marks);
  const pieces = grid.flat().filter(Boolean);
  if (pieces.length === 0) return { refusal: NOTHING_TO_PASTE };
  if (pieces.length > 1) return readPieces(grid, pieces, marks);

  const isCell = grid.flat().length > 1;
  const sum = readSum(pieces[0], marks, isCell);
  return sum.refusal && isCell && !/\d/.test(pieces[0])
    ? readRange(grid, marks)
    : sum;
};

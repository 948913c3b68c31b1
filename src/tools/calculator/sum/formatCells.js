import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import {
  carriedValue,
  isCarried,
  isFigure,
  isOperator,
  isSign,
  runEnd,
} from "./cells";

const isDigit = (cell) => isFigure(cell) && cell !== ".";
const isNumber = (cell) => isFigure(cell) || isCarried(cell);

/** The text of each cell, with thousands separators and a `space` around operators. */
export const formatCells = (cells, { separator }, space = " ") => {
  let wholeEnd = 0;
  return cells.map((cell, index) => {
    const previous = cells[index - 1];
    if (isOperator(cell))
      return isSign(cells, index) ? cell : space + cell + space;

    // Without a sign between them, a carried result and a number would read as one.
    const isJoined =
      isNumber(cell) &&
      isNumber(previous) &&
      (isCarried(cell) || isCarried(previous));
    const lead = isJoined ? `${space}×${space}` : "";
    if (isCarried(cell))
      return `${lead}≈${formatNumber(carriedValue(cell), KINDS.sum, { separator })}`;

    if (isFigure(cell) && !isFigure(previous))
      wholeEnd = runEnd(cells, index, isDigit);
    const digitsAfter = wholeEnd - index - 1;
    return (
      lead + cell + (digitsAfter > 0 && digitsAfter % 3 === 0 ? separator : "")
    );
  });
};

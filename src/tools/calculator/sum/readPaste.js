import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import { readNumber } from "../../../numbers/readNumber";
import { DECIMAL_CHOICES } from "../../../state/settings";
import { toAscii } from "../../../text/toAscii";
import { MAX_LENGTH } from "./cells";
import { TOO_LONG } from "./editing";
import { evaluate, NO_SENSE } from "./evaluate";

export const NOT_A_SUM = "Couldn't paste: that text is not a number or a sum.";
export const NOTHING_TO_PASTE = "There is nothing to paste.";

// Separators and spaces make a sum's text a few times longer than the sum.
const LONGEST_TEXT = 4 * MAX_LENGTH;

const SYMBOLS = {
  "-": "−",
  "*": "×",
  x: "×",
  X: "×",
  "·": "×",
  "⋅": "×",
  "✕": "×",
  "/": "÷",
  "∕": "÷",
};

// The sign of an exponent, as in 1.5e-12, belongs to its number.
const SYMBOL = /((?<!\d[eE])[+-]|[*xX×·⋅✕/∕÷%()])/;

const readCells = (text, deviceMark) => {
  const cells = [];
  for (const [index, piece] of text.split(SYMBOL).entries()) {
    if (index % 2 === 1) {
      if (piece !== "+" || cells.length > 0)
        cells.push(SYMBOLS[piece] ?? piece);
    } else {
      const { digits = "", blank } = readNumber(piece, deviceMark);
      if (blank ? /[.,]/.test(piece) : !digits) return undefined;
      cells.push(...digits);
    }
  }
  return cells;
};

/** Whether the text is a value as the app shows it under some setting. */
const isShownAs = (text, value, deviceMark) => {
  const claimed = readNumber(text, deviceMark).value;
  return [null, ...DECIMAL_CHOICES].some(
    (decimals) =>
      claimed &&
      formatNumber(value, KINDS.sum, { decimals }) ===
        formatNumber(claimed, KINDS.sum),
  );
};

/** Reads pasted text, which may end in "= its answer", as `{ cells }` or `{ refusal }`. */
export const readPaste = (pasted, marks) => {
  const deviceMark = marks.point ?? marks;
  if (pasted.length > LONGEST_TEXT) return { refusal: TOO_LONG };
  const text = toAscii(pasted).replace(/≈|^=/g, "");
  if (text === "") return { refusal: NOTHING_TO_PASTE };

  const [question, answer, ...more] = text.split("=");
  const isHexadecimal = /(^|[^\d.,])0x[\da-f]/i.test(question);
  const cells =
    more.length > 0 || isHexadecimal
      ? undefined
      : readCells(question, deviceMark);
  if (!cells) return { refusal: NOT_A_SUM };
  if (cells.length > MAX_LENGTH) return { refusal: TOO_LONG };

  const { value, error } = evaluate({ cells });
  const makesSense = value || (error && error !== NO_SENSE);
  const hasOtherAnswer = answer && !isShownAs(answer, value, deviceMark);
  return makesSense && !hasOtherAnswer ? { cells } : { refusal: NOT_A_SUM };
};

import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import {
  readAmount,
  tidy,
  TWO_CURRENCIES,
} from "../../../numbers/reading/amount";
import { readTogether } from "../../../numbers/reading/convention";
import { areOneCurrency } from "../../../numbers/reading/currencySigns";
import { hasDate } from "../../../numbers/reading/hasDate";
import { DECIMAL_CHOICES } from "../../../state/settings";
import { MAX_LENGTH } from "../sum/cells";
import { TOO_LONG } from "../sum/editing";
import { evaluate, NO_SENSE } from "../sum/evaluate";

export const NOTHING_TO_PASTE = "There is nothing to paste.";

const NOT_A_SUM = "That is not a number or a sum.";
const NOT_A_COLUMN = "Each line must hold one amount.";
const A_DATE = "That looks like a date. For a sum, put spaces round its signs.";
const WRONG_ANSWER = "Its answer does not match its sum.";

// Currencies, separators and spaces make a sum's text a few times longer than the sum.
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

// These are no symbols: the sign in 1.5e-12, the X in MX$, and the slash in Peru's S/ and Panama's B/.
const SYMBOL =
  /((?<!\de)[+-]|(?<![a-z])x(?![a-z])|(?<!\b[sb])\/|[*×·⋅✕∕÷%()])/i;

// A term is a cell, or an amount that stands for its digits.

/** The terms of lines that each hold one amount, added up. */
const columnTerms = (amounts) =>
  amounts.flatMap((amount, index) => {
    const sign = amount.sign || (index > 0 ? "+" : "");
    return sign ? [SYMBOLS[sign] ?? sign, amount] : [amount];
  });

const sumTerms = (text, marks) =>
  text.split(SYMBOL).map((piece, index) => {
    if (index % 2 === 1) return SYMBOLS[piece] ?? piece;
    // Of a lone mark or letter, the reader of a field would wait for more.
    const isStray = /^ ?[a-z.,٫] ?$/i.test(piece);
    return isStray ? { refusal: NOT_A_SUM } : readAmount(piece.trim(), marks);
  });

const goesOn = (line, next) =>
  /[-+*×/÷(]$/.test(line) || /^[-+*×/÷)]/.test(next);

const termsOf = (text, marks) => {
  const lines = text
    .split(/[\t\n\r\u2028]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const amounts = lines.map((line) => readAmount(line, marks));
  if (amounts.every(({ ways, isPercent }) => ways && !isPercent)) {
    return columnTerms(amounts);
  }
  const isOneSum = lines.slice(1).every((next, at) => goesOn(lines[at], next));
  return isOneSum
    ? sumTerms(lines.join(" "), marks)
    : [{ refusal: NOT_A_COLUMN }];
};

/** Whether the cells of an answer are a value as the app shows it under some setting. */
const isShownAs = (cells, value) => {
  const claimed = evaluate({ cells }).value;
  return [null, ...DECIMAL_CHOICES].some(
    (decimals) =>
      formatNumber(value, KINDS.sum, { decimals }) ===
      formatNumber(claimed, KINDS.sum),
  );
};

const refuse = (cause) => ({ refusal: `Couldn't paste. ${cause}` });

const buildSum = (terms, answer, digitsOf) => {
  const cellsOf = (each) =>
    each.flatMap((term) =>
      typeof term === "string" ? term : term.isBlank ? [] : [...digitsOf(term)],
    );
  const cells = cellsOf(terms);
  if (cells.length > MAX_LENGTH) return { refusal: TOO_LONG };

  // A leading operator is for the sum that this is pasted into.
  const own = /[+×÷]/.test(cells[0]) ? cells.slice(1) : cells;
  const { value, error } = evaluate({ cells: own });
  if (!value && (!error || error === NO_SENSE)) return refuse(NOT_A_SUM);
  const isAnswered = answer.length === 0 || isShownAs(cellsOf(answer), value);
  return isAnswered ? { cells } : refuse(WRONG_ANSWER);
};

/**
 * Reads a pasted number, column or sum, which may end in "= its answer", as
 * `{ cells }`, `{ refusal }`, or `{ question }` with the cells of each reading.
 */
export const readPaste = (pasted, marks) => {
  if (pasted.length > LONGEST_TEXT) return { refusal: TOO_LONG };
  // The app's own minus is never the dash of a date or of a round price.
  const text = tidy(pasted.replace(/(\d[.,]?)−/g, "$1 −")).replace(/≈|^=/g, "");
  if (text === "") return { refusal: NOTHING_TO_PASTE };
  if (hasDate(text)) return refuse(A_DATE);

  const [sum, result = "", ...more] = text.split("=");
  const isHexadecimal = /(^|[^\d.,])0x[\da-f]/i.test(sum);
  if (more.length > 0 || isHexadecimal) return refuse(NOT_A_SUM);

  const [terms, answer] = [sum, result].map((part) => termsOf(part, marks));
  const amounts = [...terms, ...answer].filter(
    (term) => typeof term !== "string",
  );
  const cause = amounts.find(({ refusal }) => refusal)?.refusal;
  if (cause) return refuse(cause);
  if (!areOneCurrency(amounts.flatMap(({ currencies }) => currencies))) {
    return refuse(TWO_CURRENCIES);
  }

  const outcome = readTogether(amounts, marks, (digitsOf) =>
    buildSum(terms, answer, digitsOf),
  );
  if (!outcome.question) return outcome;
  // An answer can tell which reading was meant.
  const { thousands, decimal } = outcome.question;
  if (thousands.cells && decimal.cells) return outcome;
  const { cells, refusal } = decimal.cells ? decimal : thousands;
  return cells ? { cells } : { refusal };
};

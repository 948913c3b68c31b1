// The editor. A sum is `{ cells, caret, answered }`; every function here takes
// one and returns `{ sum }`, with a `refusal` for the user if it could not act.
import { exactDigits } from "../../../numbers/formatNumber";
import {
  bracketsOpen,
  endsOperand,
  isCarried,
  isFigure,
  isOperator,
  isSign,
  lengthOf,
  MAX_LENGTH,
  runEnd,
  runStart,
  startsOperand,
} from "./cells";
import { completeLength, evaluate } from "./evaluate";

const MAX_CARRIED_DIGITS = 400;
const MAX_PLAIN_DECIMALS = 20;

export const TOO_LONG = `An expression holds at most ${MAX_LENGTH} characters.`;
export const TOO_LONG_TO_CARRY = `That result is too long to use: the limit is ${MAX_CARRIED_DIGITS} digits.`;

export const sumOf = (cells) => ({
  cells,
  caret: cells.length,
  answered: false,
});

const EMPTY = sumOf([]);

const splice = ({ cells, caret }, start, end, added = []) => ({
  cells: [...cells.slice(0, start), ...added, ...cells.slice(end)],
  caret:
    caret < start ? caret : Math.max(caret, end) - (end - start) + added.length,
  answered: false,
});

const type = (sum, ...added) => splice(sum, sum.caret, sum.caret, added);

const typeFigure = (sum, figure) => {
  const { cells, caret } = sum;
  const start = runStart(cells, caret, isFigure);
  const number = cells.slice(start, runEnd(cells, caret, isFigure)).join("");
  if (figure === ".") {
    if (number.includes(".")) return sum;
    return start === caret ? type(sum, "0", ".") : type(sum, ".");
  }
  return number === "0" && start < caret
    ? splice(sum, start, caret, [figure])
    : type(sum, figure);
};

const typeOperator = (sum, operator) => {
  const { cells, caret } = sum;
  const previous = cells[caret - 1];
  if (operator === "−" && previous !== "+")
    return previous === "−" ? sum : type(sum, "−");
  const start = runStart(cells, caret, isOperator);
  return splice(
    sum,
    start,
    caret,
    endsOperand(cells[start - 1]) ? [operator] : [],
  );
};

const typeClose = (sum) => {
  const { cells, caret } = sum;
  const start = runStart(cells, caret, isOperator);
  const closes =
    bracketsOpen(cells.slice(0, start)) > 0 && endsOperand(cells[start - 1]);
  return closes ? splice(sum, start, caret, [")"]) : sum;
};

/** Where the number, or the bracket just closed, at the caret starts. */
const operandStart = ({ cells, caret }) => {
  const end = runStart(cells, caret, (cell) => cell === "%");
  if (isCarried(cells[end - 1])) return end - 1;
  if (cells[end - 1] !== ")") return runStart(cells, end, isFigure);
  let start = end - 1;
  for (let depth = 1; start > 0 && depth > 0;) {
    start--;
    depth += (cells[start] === ")") - (cells[start] === "(");
  }
  return start;
};

const toggleSign = (sum) => {
  const { cells } = sum;
  const start = operandStart(sum);
  if (isSign(cells, start - 1)) return splice(sum, start - 1, start);
  if (isSign(cells, start)) return splice(sum, start, start + 1);
  // After an operand, a bare minus would subtract.
  return splice(
    sum,
    start,
    start,
    endsOperand(cells[start - 1]) ? ["×", "−"] : ["−"],
  );
};

export const moveCaret = ({ cells }, caret) => ({
  cells,
  caret: Math.min(Math.max(caret, 0), cells.length),
  answered: false,
});

const edit = (sum, key) => {
  if (isFigure(key)) return typeFigure(sum, key);
  if (isOperator(key)) return typeOperator(sum, key);
  const { cells, caret } = sum;
  switch (key) {
    case "(":
      return type(sum, key);
    case ")":
      return typeClose(sum);
    case "%":
      return endsOperand(cells[caret - 1]) ? type(sum, key) : sum;
    case "±":
      return toggleSign(sum);
    case "⌫":
      return splice(sum, Math.max(caret - 1, 0), caret);
    case "⌦":
      return splice(sum, caret, caret + 1);
    case "←":
      return moveCaret(sum, caret - 1);
    case "→":
      return moveCaret(sum, caret + 1);
    case "⇤":
      return moveCaret(sum, 0);
    case "⇥":
      return moveCaret(sum, cells.length);
    case "C":
      return EMPTY;
    default:
      throw new Error(`Unknown key ${key}`);
  }
};

const withinLimit = (before, after) =>
  lengthOf(after.cells) > MAX_LENGTH
    ? { sum: before, refusal: TOO_LONG }
    : { sum: after };

/** A result as cells: its digits where they are exact, else one carried cell. */
const resultCells = (value) => {
  const digits = exactDigits(value, MAX_PLAIN_DECIMALS);
  const size = digits ? [...digits] : [`(${value.n}÷${value.d})`];
  if (size.join("").replace(/\D/g, "").length > MAX_CARRIED_DIGITS)
    return undefined;
  return value.s < 0n ? ["−", ...size] : size;
};

/** Closes the open brackets and drops what trails. `value` is the answer to save. */
const answer = (sum) => {
  if (sum.answered) return { sum };
  const { value, error } = evaluate(sum);
  if (!value) return { sum, error };
  const complete = sum.cells.slice(0, completeLength(sum.cells));
  const closed = [...complete, ...")".repeat(bracketsOpen(complete))];
  const cells = lengthOf(closed) > MAX_LENGTH ? complete : closed;
  return { sum: { ...sumOf(cells), answered: true }, value };
};

/** Acts on a key. For "=" the outcome also has the `value` to save, or the `error`. */
export const pressKey = (sum, key) => {
  if (key === "=") return answer(sum);
  if (sum.answered && (isFigure(key) || key === "("))
    return { sum: edit(EMPTY, key) };
  if (sum.answered && (isOperator(key) || key === "%" || key === "±")) {
    const cells = resultCells(evaluate(sum).value);
    return cells
      ? { sum: edit(sumOf(cells), key) }
      : { sum, refusal: TOO_LONG_TO_CARRY };
  }
  return withinLimit(sum, edit(sum, key));
};

/** Puts cells at the caret, with × where they would run into a neighbour. */
export const insertCells = (sum, added) => {
  const target = sum.answered ? EMPTY : sum;
  const { cells, caret } = target;
  const before = endsOperand(cells[caret - 1]) ? ["×"] : [];
  const after =
    endsOperand(added.at(-1)) && startsOperand(cells[caret]) ? ["×"] : [];
  return withinLimit(
    sum,
    splice(target, caret, caret, [...before, ...added, ...after]),
  );
};

export const insertResult = (sum, value) => {
  const cells = resultCells(value);
  return cells ? insertCells(sum, cells) : { sum, refusal: TOO_LONG_TO_CARRY };
};

// The editor. A sum is `{ cells, caret, answered }`; every function here takes
// one and returns `{ sum }`, with a `refusal` for the user if it could not act.
// A sum `isSaved` from "=" until its cells change.
import { exactDigits } from "../../../numbers/formatNumber";
import {
  bracketsOpen,
  endsOperand,
  isFigure,
  isOperator,
  isSign,
  lengthOf,
  MAX_LENGTH,
  numberStart,
  openBracketAt,
  runEnd,
  runStart,
  startsOperand,
} from "./cells";
import { completeLength, evaluate } from "./evaluate";

const MAX_CARRIED_DIGITS = 400;
const MAX_PLAIN_DECIMALS = 20;

export const TOO_LONG = `An expression holds at most ${MAX_LENGTH} characters.`;
export const TOO_LONG_TO_CARRY = `That result is too long to use: the limit is ${MAX_CARRIED_DIGITS} digits.`;

export const NEEDS_NUMBER =
  "That starts with × or ÷, so it needs a number before it.";

export const sumOf = (cells) => ({
  cells,
  caret: cells.length,
  answered: false,
});

const EMPTY = sumOf([]);

const splice = ({ cells, caret }, start, end, added = []) => ({
  cells: cells.slice(0, start).concat(added, cells.slice(end)),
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
  const [previous, next] = [cells[caret - 1], cells[caret]];
  if (endsOperand(previous) && isOperator(next)) {
    const replaced = splice(sum, caret, caret + 1, [operator]);
    return { ...replaced, displaced: next };
  }
  if (operator === "−" && previous !== "+")
    return previous === "−" || isOperator(next) ? sum : type(sum, "−");
  const start = runStart(cells, caret, isOperator);
  if (endsOperand(cells[start - 1]))
    return splice(sum, start, caret, [operator]);
  // With no number before it, only a plus means something: it takes a sign away.
  return operator === "+" && start < caret ? splice(sum, start, caret) : sum;
};

/**
 * An operator typed before another replaces it. If a number is typed next, it
 * was an insertion after all (5|+3 to 5×2|+3), and the other one comes back.
 */
const withDisplaced = (sum) => {
  const { caret, displaced } = sum;
  return displaced ? { ...type(sum, displaced), caret } : sum;
};

const typeClose = (sum) => {
  const { cells, caret } = sum;
  const start = runStart(cells, caret, isOperator);
  if (!endsOperand(cells[start - 1]) || openBracketAt(cells, start) < 0)
    return sum;
  // An operator with nothing after it is dropped. Any other stays, outside the bracket.
  const isInUse = startsOperand(cells[runEnd(cells, caret, isOperator)]);
  return splice(sum, start, isInUse ? start : caret, [")"]);
};

/** Where the number, or the bracket just closed, at the caret starts. */
const operandStart = ({ cells, caret }) => {
  const end = runStart(cells, caret, (cell) => cell === "%");
  return cells[end - 1] === ")"
    ? Math.max(openBracketAt(cells, end - 1), 0)
    : numberStart(cells, end);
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

export const moveCaret = ({ cells, isSaved }, caret) => ({
  cells,
  isSaved,
  caret: Math.min(Math.max(caret, 0), cells.length),
  answered: false,
});

const edit = (sum, key) => {
  if (isFigure(key)) return typeFigure(withDisplaced(sum), key);
  if (isOperator(key)) return typeOperator(sum, key);
  const { cells, caret } = sum;
  switch (key) {
    case "(":
      return type(withDisplaced(sum), key);
    case ")":
      return typeClose(sum);
    case "%":
      return endsOperand(cells[caret - 1]) ? type(sum, key) : sum;
    case "±":
      return toggleSign(sum);
    case "⌫":
      return caret > 0 ? splice(sum, caret - 1, caret) : sum;
    case "⌦":
      return caret < cells.length ? splice(sum, caret, caret + 1) : sum;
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
export const resultCells = (value) => {
  const digits = exactDigits(value, MAX_PLAIN_DECIMALS);
  const size = digits ? [...digits] : [`(${value.n}÷${value.d})`];
  if (size.join("").replace(/\D/g, "").length > MAX_CARRIED_DIGITS)
    return undefined;
  return value.s < 0n ? ["−", ...size] : size;
};

/** Closes the open brackets and drops what trails. `value` is the answer. */
const answer = (sum) => {
  if (sum.answered) return { sum };
  const { value, error } = evaluate(sum);
  if (!value) return { sum, error };
  const complete = sum.cells.slice(0, completeLength(sum.cells));
  const closed = [...complete, ...")".repeat(bracketsOpen(complete))];
  const cells = lengthOf(closed) > MAX_LENGTH ? complete : closed;
  return { sum: { ...sumOf(cells), answered: true, isSaved: true }, value };
};

/** Goes on from the answer, with `change` made to it. */
const carry = (sum, change) => {
  const cells = resultCells(evaluate(sum).value);
  return cells
    ? withinLimit(sum, change(sumOf(cells)))
    : { sum, refusal: TOO_LONG_TO_CARRY };
};

/** Acts on a key. For "=" the outcome also has the answer's `value`, or the `error`. */
export const pressKey = (sum, key) => {
  if (key === "=") return answer(sum);
  if (sum.answered && (isFigure(key) || key === "("))
    return { sum: edit(EMPTY, key) };
  if (sum.answered && (isOperator(key) || key === "%" || key === "±"))
    return carry(sum, (carried) => edit(carried, key));
  return withinLimit(sum, edit(sum, key));
};

/** What joins an operand to the `cell` that is put after it. */
const jointTo = (cell) => (isOperator(cell) ? [] : [cell === "(" ? "×" : "+"]);

/** Puts cells at the caret, or after the number that the caret is in. */
const join = (sum, added) => {
  const { cells, caret } = sum;
  const isInFigures = isFigure(cells[caret - 1]);
  const end = isInFigures ? runEnd(cells, caret, isFigure) : caret;
  const follows = endsOperand(cells[end - 1]);
  const at = follows ? runEnd(cells, end, (cell) => cell === "%") : end;
  const lead = follows ? jointTo(added[0]) : [];
  const own = !follows && added[0] === "+" ? added.slice(1) : added;
  const isOpenEnded = !endsOperand(added.at(-1));
  const trail = !isOpenEnded && startsOperand(cells[at]) ? ["+"] : [];
  return splice(moveCaret(sum, at), at, at, [...lead, ...own, ...trail]);
};

const insertAmount = (sum, added) => {
  const previous = sum.cells[sum.caret - 1];
  const isSplit = !sum.answered && isOperator(previous) && previous !== "+";
  return insertCells(sum, isSplit ? ["(", ...added, ")"] : added);
};

/**
 * Puts pasted cells into the sum. After a number they keep their own leading
 * operator; with none they are added, unless they start with a bracket.
 */
export const insertCells = (sum, added, { isOneAmount } = {}) => {
  if (isOneAmount) return insertAmount(sum, added);
  const multiplies = added[0] === "×" || added[0] === "÷";
  if (sum.answered) {
    return multiplies || added[0] === "+"
      ? carry(sum, (carried) => join(carried, added))
      : withinLimit(sum, join(EMPTY, added));
  }
  if (multiplies && !endsOperand(sum.cells[sum.caret - 1]))
    return { sum, refusal: NEEDS_NUMBER };
  return withinLimit(sum, join(withDisplaced(sum), added));
};

export const insertResult = (sum, value) => {
  const cells = resultCells(value);
  return cells ? insertCells(sum, cells) : { sum, refusal: TOO_LONG_TO_CARRY };
};

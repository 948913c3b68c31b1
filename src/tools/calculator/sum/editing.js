// The editor. A sum is `{ cells, caret, answered }`; every function here takes
// one and returns `{ sum }`, with a `refusal` for the user if it could not act.
// A sum's `origin` is not the editor's: it stays until the sum starts afresh.
//
// No key but ⌫ and ⌦ takes out the operator between two numbers. One that is
// typed in its place stands before it, 5×|+3, and the sum `isInserting` until
// the caret is moved. Only with no number between them is the old one left out.
import { exactDigits } from "../../../numbers/formatNumber";
import {
  asOneTerm,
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

const splice = (sum, start, end, added = []) => {
  const { cells, caret } = sum;
  return {
    cells: cells.slice(0, start).concat(added, cells.slice(end)),
    caret:
      caret < start
        ? caret
        : Math.max(caret, end) - (end - start) + added.length,
    answered: false,
    isInserting: sum.isInserting && end <= caret,
    origin: sum.origin,
  };
};

/** Whether the operator after the caret gives way to the one before it. */
export const isReplacing = ({ cells, caret, isInserting }) =>
  Boolean(isInserting) && isOperator(cells[caret - 1]);

/** The cells that count. */
export const cellsOf = (sum) =>
  isReplacing(sum) ? splice(sum, sum.caret, sum.caret + 1).cells : sum.cells;

export const moveCaret = (sum, to) => {
  const cells = cellsOf(sum);
  const caret = isReplacing(sum) && to > sum.caret ? to - 1 : to;
  return {
    cells,
    caret: Math.min(Math.max(caret, 0), cells.length),
    answered: false,
    origin: sum.origin,
  };
};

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

/** Types what a number has yet to follow. */
const typeOpening = (sum, cell) => {
  const { cells, caret, isInserting } = sum;
  const isBetween = endsOperand(cells[caret - 1]) && isOperator(cells[caret]);
  return { ...type(sum, cell), isInserting: isInserting || isBetween };
};

const typeOperator = (sum, operator) => {
  const { cells, caret } = sum;
  const [previous, next] = [cells[caret - 1], cells[caret]];
  if (endsOperand(previous)) return typeOpening(sum, operator);
  if (operator === "−" && isSign(cells, caret - 1)) return sum;
  if (operator === "−" && previous !== "+" && previous !== "−")
    return type(sum, "−");

  const start = runStart(cells, caret, isOperator);
  // With no number before it, only a plus means something: it takes a sign away.
  if (!endsOperand(cells[start - 1]))
    return operator === "+" && start < caret ? splice(sum, start, caret) : sum;
  if (!startsOperand(next)) return splice(sum, start, caret, [operator]);
  // The caret is just past the operator between two numbers. It is as if it were before.
  const both = splice(sum, start, caret, [operator, cells[start]]);
  return { ...both, caret: start + 1, isInserting: true };
};

const typeClose = (sum) => {
  const { cells, caret } = sum;
  const start = runStart(cells, caret, isOperator);
  if (!endsOperand(cells[start - 1]) || openBracketAt(cells, start) < 0)
    return sum;
  // An operator with nothing after it is dropped. Any other stays, outside the bracket.
  const isInUse =
    !sum.isInserting && startsOperand(cells[runEnd(cells, caret, isOperator)]);
  return isInUse
    ? type(moveCaret(sum, start), ")")
    : splice(sum, start, caret, [")"]);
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
  if (isSign(cells, start) && !sum.isInserting)
    return splice(sum, start, start + 1);
  // After an operand, a bare minus would subtract.
  return splice(
    sum,
    start,
    start,
    endsOperand(cells[start - 1]) ? ["×", "−"] : ["−"],
  );
};

const edit = (sum, key) => {
  if (isFigure(key)) return typeFigure(sum, key);
  if (isOperator(key)) return typeOperator(sum, key);
  const { cells, caret } = sum;
  switch (key) {
    case "(":
      return typeOpening(sum, key);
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
  const typed = cellsOf(sum);
  const { value, error } = evaluate({ cells: typed });
  if (!value) return { sum, error };
  const complete = typed.slice(0, completeLength(typed));
  const closed = [...complete, ...")".repeat(bracketsOpen(complete))];
  const cells = lengthOf(closed) > MAX_LENGTH ? complete : closed;
  return {
    sum: { ...sumOf(cells), answered: true, origin: sum.origin },
    value,
  };
};

/** Goes on from the answer, with `change` made to it. */
const carry = (sum, change) => {
  const cells = resultCells(evaluate(sum).value);
  return cells
    ? withinLimit(sum, change({ ...sumOf(cells), origin: sum.origin }))
    : { sum, refusal: TOO_LONG_TO_CARRY };
};

/** Whether a number starts a new sum: after "=", or where a complete one `hasRested`. */
const isOver = (sum) =>
  sum.answered ||
  (sum.hasRested && endsOperand(sum.cells.at(-1)) && !isReplacing(sum));

const afresh = (sum, next) => ({ ...withinLimit(sum, next), isFresh: true });

/**
 * Acts on a key. For "=" the outcome also has the answer's `value`, or the
 * `error`. It `isFresh` if a new sum has taken this one's place.
 */
export const pressKey = (sum, key) => {
  if (key === "=") return answer(sum);
  if (isOver(sum) && (isFigure(key) || key === "("))
    return afresh(sum, edit(EMPTY, key));
  if (sum.answered && (isOperator(key) || key === "%" || key === "±"))
    return carry(sum, (carried) => edit(carried, key));
  return withinLimit(sum, edit(sum, key));
};

/** Puts cells at the caret, or after the number that the caret is in. */
const join = (sum, added, isOneAmount) => {
  const { cells, caret } = sum;
  const isInFigures = isFigure(cells[caret - 1]);
  const end = isInFigures ? runEnd(cells, caret, isFigure) : caret;
  const follows = endsOperand(cells[end - 1]);
  const at = follows ? runEnd(cells, end, (cell) => cell === "%") : end;
  const joint = added[0] === "(" && !isOneAmount ? "×" : "+";
  const lead = follows && !isOperator(added[0]) ? [joint] : [];
  const own = !follows && added[0] === "+" ? added.slice(1) : added;
  const isOpenEnded = !endsOperand(added.at(-1));
  const trail = !isOpenEnded && startsOperand(cells[at]) ? ["+"] : [];
  return type({ ...sum, caret: at }, ...lead, ...own, ...trail);
};

/**
 * Puts pasted cells into the sum. After a number they keep their own leading
 * operator; with none they are added, unless they start with a bracket. What
 * `isOneAmount` gets brackets, so that no operator before or after can split it.
 */
export const insertCells = (sum, pasted, { isOneAmount } = {}) => {
  const added = isOneAmount
    ? asOneTerm(pasted.slice(pasted[0] === "+" ? 1 : 0))
    : pasted;
  const into = (target) => join(target, added, isOneAmount);
  const multiplies = added[0] === "×" || added[0] === "÷";
  if (isOver(sum) && !multiplies && added[0] !== "+")
    return afresh(sum, into(EMPTY));
  if (sum.answered) return carry(sum, into);
  if (multiplies && !endsOperand(sum.cells[sum.caret - 1]))
    return { sum, refusal: NEEDS_NUMBER };
  return withinLimit(sum, into(sum));
};

export const insertResult = (sum, value) => {
  const cells = resultCells(value);
  return cells ? insertCells(sum, cells) : { sum, refusal: TOO_LONG_TO_CARRY };
};

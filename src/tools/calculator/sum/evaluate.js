import { Fraction } from "fraction.js";
import {
  carriedValue,
  endsOperand,
  isCarried,
  isFigure,
  isOperator,
  runEnd,
} from "./cells";

export const DIVISION_BY_ZERO = "Cannot divide by zero";
export const NO_SENSE = "This sum is not complete";

// Values on the way are [numerator, denominator] in BigInts. Reducing them is
// most of the cost of a fraction, so that is done once, at the end.
const add = ([a, b], [c, d]) => (b === d ? [a + c, b] : [a * d + c * b, b * d]);
const multiply = ([a, b], [c, d]) => [a * c, b * d];

const readFigures = (text) => {
  const point = text.indexOf(".");
  if (point < 0) return [BigInt(text), 1n];
  if (text === "." || text.includes(".", point + 1)) return undefined;
  const decimals = text.slice(point + 1);
  return [
    BigInt(text.slice(0, point) + decimals),
    10n ** BigInt(decimals.length),
  ];
};

/** What is known inside one pair of brackets: `sum + product (× or ÷) the next operand`. */
const newLevel = () => ({ sum: [0n, 1n], product: [1n, 1n], divides: false });

/** How many cells count: operators and open brackets at the end wait for more. */
export const completeLength = (cells) => {
  let length = cells.length;
  while (length > 0 && !endsOperand(cells[length - 1])) length--;
  return length;
};

/**
 * Works out an expression exactly, as `{ value }` or `{ error }`, or `{}` if it
 * holds no number yet. It keeps its own stack, so any depth of brackets is safe.
 */
export const evaluate = ({ cells }) => {
  const length = completeLength(cells);
  if (length === 0) return {};

  const outer = [];
  let level = newLevel();
  let operand;
  let dividesByZero = false;

  const takeOperand = () => {
    if (level.divides && operand[0] === 0n) dividesByZero = true;
    level.product = multiply(
      level.product,
      level.divides ? [operand[1], operand[0]] : operand,
    );
    level.divides = false;
    operand = undefined;
  };

  const closeLevel = () => {
    takeOperand();
    operand = add(level.sum, level.product);
    level = outer.pop();
  };

  for (let index = 0; index < length; index++) {
    const cell = cells[index];
    if (cell === "−" && !operand) {
      level.product = multiply(level.product, [-1n, 1n]);
    } else if (isOperator(cell) || cell === "%" || cell === ")") {
      if (!operand || (cell === ")" && outer.length === 0))
        return { error: NO_SENSE };
      if (cell === "%") operand = multiply(operand, [1n, 100n]);
      else if (cell === ")") closeLevel();
      else {
        takeOperand();
        level.divides = cell === "÷";
        if (cell === "+" || cell === "−") {
          level.sum = add(level.sum, level.product);
          level.product = [cell === "+" ? 1n : -1n, 1n];
        }
      }
    } else {
      // Two operands side by side multiply.
      if (operand) takeOperand();
      if (cell === "(") {
        outer.push(level);
        level = newLevel();
      } else if (isCarried(cell)) {
        const { n, d } = carriedValue(cell);
        operand = [n, d];
      } else {
        const end = runEnd(cells, index, isFigure);
        operand = readFigures(cells.slice(index, end).join(""));
        if (!operand) return { error: NO_SENSE };
        index = end - 1;
      }
    }
  }
  while (level) closeLevel();

  return dividesByZero
    ? { error: DIVISION_BY_ZERO }
    : { value: new Fraction(...operand) };
};

import { Fraction } from "fraction.js";
import { powerOfTen } from "../../../numbers/round";
import { carriedValue, endsOperand } from "./cells";

export const DIVISION_BY_ZERO = "Cannot divide by zero";
export const NO_SENSE = "This sum is not complete";

// So many digits are exact in a Number, which is much quicker to build than a BigInt.
const SAFE_DIGITS = 15;

/** How many cells count: operators and open brackets at the end wait for more. */
export const completeLength = (cells) => {
  let length = cells.length;
  while (length > 0 && !endsOperand(cells[length - 1])) length--;
  return length;
};

/** The number whose figures begin at `start`, as `{ n, d, end }`, if they make one. */
const numberAt = (cells, start) => {
  let end = start;
  let point = -1;
  let small = 0;
  for (; end < cells.length; end++) {
    const digit = cells[end].charCodeAt(0) - 48;
    if (digit >= 0 && digit <= 9) small = small * 10 + digit;
    else if (cells[end] !== ".") break;
    else if (point < 0) point = end;
    else return undefined;
  }
  const count = end - start - (point < 0 ? 0 : 1);
  if (count === 0) return undefined;
  const digits =
    count > SAFE_DIGITS
      ? cells.slice(start, end).join("").replace(".", "")
      : small;
  return {
    n: BigInt(digits),
    d: point < 0 ? 1n : powerOfTen(end - point - 1),
    end,
  };
};

/**
 * What is known inside one pair of brackets: `sum + term (× or ÷) the next
 * operand`, each as a numerator and a denominator.
 */
const newLevel = (outer) => ({
  outer,
  sumN: 0n,
  sumD: 1n,
  termN: 1n,
  termD: 1n,
  divides: false,
});

const addTerm = (level) => {
  const { sumN, sumD, termN, termD } = level;
  // Prices share a denominator, which then need not grow.
  if (sumD % termD === 0n) {
    level.sumN = sumN + termN * (sumD / termD);
  } else {
    level.sumN = sumN * termD + termN * sumD;
    level.sumD = sumD * termD;
  }
};

/**
 * Works out cells exactly, as `{ value }` or `{ error }`, or `{}` if they hold no
 * number yet. The value is `{ s, n, d }` and is not reduced: that is most of a
 * fraction's cost, and showing it needs none. Any depth of brackets is safe.
 */
export const workOut = (cells) => {
  const length = completeLength(cells);
  if (length === 0) return {};

  let level = newLevel();
  let dividesByZero = false;
  // The operand that has just been read, if `n` is set.
  let n;
  let d;

  // Past the end, every bracket closes, and last the sum itself.
  for (let index = 0; level; index++) {
    const cell = index < length ? cells[index] : ")";

    if (n !== undefined && cell === "%") {
      d *= 100n;
    } else if (n !== undefined) {
      if (level.divides && n === 0n) dividesByZero = true;
      else {
        level.termN *= level.divides ? d : n;
        level.termD *= level.divides ? n : d;
      }
      level.divides = cell === "÷";
      n = undefined;
      if (cell === "+" || cell === "−") {
        addTerm(level);
        level.termN = cell === "+" ? 1n : -1n;
        level.termD = 1n;
      } else if (cell === ")") {
        if (!level.outer && index < length) return { error: NO_SENSE };
        addTerm(level);
        n = level.sumN;
        d = level.sumD;
        level = level.outer;
      } else if (cell !== "×" && cell !== "÷") {
        // Two operands side by side multiply, so this one is read again.
        index--;
      }
    } else if (cell === "−") {
      level.termN = -level.termN;
    } else if (cell === "(") {
      level = newLevel(level);
    } else if (cell.length > 1) {
      ({ n, d } = carriedValue(cell));
    } else {
      const number = numberAt(cells, index);
      if (!number) return { error: NO_SENSE };
      ({ n, d } = number);
      index = number.end - 1;
    }
  }

  if (dividesByZero) return { error: DIVISION_BY_ZERO };
  const s = n < 0n === d < 0n ? 1n : -1n;
  return { value: { s, n: n < 0n ? -n : n, d: d < 0n ? -d : d } };
};

/** As `workOut`, with the value as a Fraction. */
export const evaluate = ({ cells }) => {
  const outcome = workOut(cells);
  const { value } = outcome;
  return value ? { value: new Fraction(value.s * value.n, value.d) } : outcome;
};

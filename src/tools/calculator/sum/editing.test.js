import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import cases from "../../../../test/cases/calculator.json";
import { holds } from "../../../../test/property";
import { KINDS, formatNumber } from "../../../numbers/formatNumber";
import { fromStored, isExpression, lengthOf, toStored } from "./cells";
import {
  insertResult,
  pressKey,
  sumOf,
  TOO_LONG,
  TOO_LONG_TO_CARRY,
} from "./editing";
import { evaluate, NO_SENSE } from "./evaluate";
import { formatCells } from "./formatCells";
import { readPaste } from "./readPaste";

const pressAll = (keys, sum = sumOf([])) =>
  [...keys].reduce((last, key) => pressKey(last.sum, key), { sum });

const display = ({ cells, caret }) =>
  formatCells(cells, { separator: "," }, "").toSpliced(caret, 0, "|").join("");

test.each(cases)("$keys ($why)", ({ keys, result, error }) => {
  const outcome = pressAll(keys);
  expect(outcome.error ?? formatNumber(outcome.value, KINDS.sum)).toBe(
    result ?? error,
  );
});

test.each([
  ["1234567.12345", "1,234,567.12345|"],
  ["1000←←←2", "12,|000"],
  ["12+34←←←←±", "−1|2+34"],
  ["8+3←±", "8+−|3"],
  ["(1+2)3±", "(1+2)×−3|"],
  ["2×(1+2)%±", "2×−(1+2)%|"],
  ["6×−+", "6+|"],
  ["×%)", "|"],
  ["(2+)", "(2)|"],
  ["()", "(|"],
  ["1.5⇤.", "|1.5"],
  ["123⇤⌦", "|23"],
  ["1÷3=×", "≈0.3333333333×|"],
  ["1÷3=×⌫⌫", "|"],
  ["1÷3=×←←", "|≈0.3333333333×"],
  ["1÷3=×⌫5", "≈0.3333333333×5|"],
  ["1÷3=±", "−≈0.3333333333|"],
  ["1÷8=+", "0.125+|"],
  ["2+3=7", "7|"],
  ["2+3=⌫", "2+|"],
  ["2×(3+4×=", "2×(3+4)|"],
])("%s leaves %s", (keys, shown) => {
  expect(display(pressAll(keys).sum)).toBe(shown);
});

test("a second = has nothing to save", () => {
  expect(pressAll("2+3==").value).toBeUndefined();
});

test.each(["1+2⇤⌦=", "(1)+2⇤⌦=", "1.2+3.4←←←⌫=", "6+2←←×="])(
  "%s makes no sense",
  (keys) => {
    expect(pressAll(keys).error).toBe(NO_SENSE);
  },
);

test("a carried result is stored exactly, and comes back as one cell", () => {
  const { cells } = pressAll("1÷3=×(1÷3)").sum;
  expect(toStored(cells)).toEqual({ expression: "(1÷3)×(1÷3)", carried: "0" });
  expect(fromStored(toStored(cells))).toEqual(cells);
});

test("an inserted result never runs into its neighbours", () => {
  expect(display(insertResult(pressAll("12←").sum, new Fraction(-5)).sum)).toBe(
    "1×−5×|2",
  );
});

test("the 501st character is refused, and the 500 stay", () => {
  const { sum, refusal } = pressAll("(".repeat(499) + "78");
  expect([refusal, sum.cells.length]).toEqual([TOO_LONG, 500]);
  expect(pressKey(sum, "=").value.toString()).toBe("7");
  expect(pressAll("(".repeat(500) + "=").sum.cells).toHaveLength(500);
});

test("a result of over 400 digits is not carried, and stays", () => {
  const { sum } = pressAll("9".repeat(401) + "=");
  expect(pressKey(sum, "+")).toEqual({ sum, refusal: TOO_LONG_TO_CARRY });
  expect(pressAll("9".repeat(400) + "=+1=").value.n).toBe(10n ** 400n);
});

const anyKeys = fc.array(
  fc.constantFrom(..."0123456789137..++−−××÷÷%(())±±==⌫⌦←←→⇤⇥C"),
  { maxLength: 80, size: "max" },
);

test("no keys throw, and every answer loads and pastes back to the same result", () => {
  holds(
    [anyKeys],
    (keys) => {
      let sum = sumOf([]);
      for (const key of keys) {
        const outcome = pressKey(sum, key);
        sum = outcome.sum;
        const stored = toStored(sum.cells);
        if (
          !isExpression(stored.expression) ||
          !(sum.caret >= 0 && sum.caret <= sum.cells.length)
        ) {
          throw new Error(
            `Broken after ${key}: ${display(sum)} (${lengthOf(sum.cells)})`,
          );
        }
        evaluate(sum);
        if (outcome.value) {
          expect(pressKey(sumOf(fromStored(stored)), "=").value).toEqual(
            outcome.value,
          );
          expect(evaluate(readPaste(stored.expression, ".")).value).toEqual(
            outcome.value,
          );
        }
      }
    },
    2000,
  );
});

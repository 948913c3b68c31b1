import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import meant from "../../../../test/cases/meant.json";
import { pressAll } from "../../../../test/editor";
import { holds } from "../../../../test/property";
import { cellsOf, moveCaret, pressKey, sumOf } from "./editing";
import { evaluate } from "./evaluate";

test.each([
  ...meant.filter(({ value, paste }) => value && !paste),
  { keys: "15−30←←←×=", value: "450" },
  { keys: "15−30←←←×5⌫=", value: "450" },
  { keys: "15−30←←←+±2=", value: "-17" },
  { keys: "15−30←←←+±±2=", value: "-13" },
  { keys: "15+30←←←×(−2)=", value: "0" },
  { keys: "15+30←←←×2−×3=", value: "120" },
  { keys: "15+30←←×⌫=", value: "45" },
  { keys: "15+30←←+⌫=", value: "45" },
  { keys: "15+30←←×=", value: "450" },
  { keys: "15+30←←×2=", value: "60" },
  { keys: "(15+30←←)⌫=", value: "45" },
  { keys: "2×(15+30←←←×)=", value: "60" },
  { keys: "6×7+2←←⌫−4=", value: "-22" },
  { keys: "6×7−2←←⌫÷4=", value: "-0.5" },
  { keys: "15+30←←⌫=", value: "1530" },
])("$keys is $value", ({ keys, value }) => {
  expect(pressAll(keys).value).toEqual(new Fraction(value));
});

// The numbers that stand on either side have digits that are never typed.
const [LEFT, RIGHT] = ["88", "99"];

const around = fc.record({
  start: fc.constantFrom("", "1+", "2×(", "−"),
  operator: fc.constantFrom(..."+−×÷", "×−"),
  end: fc.constantFrom("", "+1", "%"),
});

const sumAround = ({ start, operator, end }, offset = 0) =>
  moveCaret(
    sumOf([...(start + LEFT + operator + RIGHT + end)]),
    start.length + LEFT.length + offset,
  );

const anyKeys = fc.array(fc.constantFrom(..."012.++−−×÷%()±⌫⌫⌫⌫"), {
  maxLength: 14,
  size: "max",
});

test("whatever is typed and taken back before an operator, the number after it stays as it is, and apart", () => {
  holds(
    [around, anyKeys],
    (parts, keys) => {
      let sum = sumAround(parts);
      for (const key of keys) {
        ({ sum } = pressKey(sum, key));
        if (!sum.cells.includes("8")) return;
        expect(cellsOf(sum).join("")).toMatch(/[+−×÷]99(?![\d.])/);
      }
    },
    3000,
  );
});

test("operators typed on either side of an operator and taken back leave the sum as it was", () => {
  const slips = fc.array(fc.constantFrom(..."+−×÷"), { minLength: 1 });
  holds(
    [
      around.filter(({ operator }) => operator.length === 1),
      fc.nat(1),
      slips,
      fc.constantFrom("", "5", "0.25"),
    ],
    (parts, offset, keys, number) => {
      const before = sumAround(parts, offset);
      let { sum } = pressAll([...keys, ...number], before);
      while (sum.cells.length > before.cells.length)
        ({ sum } = pressKey(sum, "⌫"));
      expect(cellsOf(sum)).toEqual(before.cells);
    },
    2000,
  );
});

test("corrections on the way change nothing: an operator is replaced only if no number follows", () => {
  const detour = fc.constantFrom("+", "×", "÷", "+⌫", "×−", "+7⌫", "÷±");
  holds(
    [
      around,
      fc.array(detour, { maxLength: 3 }),
      fc.constantFrom(..."+×÷"),
      fc.constantFrom("", "5"),
    ],
    (parts, detours, key, number) => {
      const { start, operator, end } = parts;
      const kept = number ? operator : operator.slice(1);
      const cells = [...(start + LEFT + key + number + kept + RIGHT + end)];
      const keys = `${detours.join("")}${key}${number}=`;
      expect(pressAll(keys, sumAround(parts)).value).toEqual(
        evaluate({ cells }).value,
      );
    },
    2000,
  );
});

import * as fc from "fast-check";
import { all, create } from "mathjs";
import { holds } from "../../../../test/property";
import { DIVISION_BY_ZERO, evaluate } from "./evaluate";

const math = create(all, { number: "Fraction" });

// Each expression is a pair: as typed here, and spelled out for mathjs, whose
// % and implicit product bind differently.
const { expression } = fc.letrec((tie) => ({
  number: fc
    .tuple(
      fc.oneof(fc.nat(9999), fc.bigInt(0n, 10n ** 18n)),
      fc.option(fc.nat(999)),
    )
    .map(([whole, part]) => {
      const text = part === null ? `${whole}` : `${whole}.${part}`;
      return [text, text];
    }),
  bracket: tie("expression").map(([ours, theirs]) => [
    `(${ours})`,
    `(${theirs})`,
  ]),
  operand: fc
    .tuple(
      fc.boolean(),
      fc.oneof(
        { maxDepth: 3, depthSize: "medium" },
        tie("number"),
        tie("bracket"),
      ),
      fc.nat(5),
    )
    .map(([isNegative, [ours, theirs], percent]) => [
      `${isNegative ? "−" : ""}${ours}${percent === 0 ? "%" : ""}`,
      `(${isNegative ? "-" : ""}${theirs}${percent === 0 ? "/100" : ""})`,
    ]),
  expression: fc
    .tuple(
      tie("operand"),
      fc.array(fc.tuple(fc.nat(4), tie("operand")), { maxLength: 4 }),
    )
    .map(([first, rest]) =>
      rest.reduce(
        ([ours, theirs], [operator, [a, b]]) => [
          operator === 4 ? `${ours}(${a})` : ours + "+−×÷"[operator] + a,
          theirs + "+-*/*"[operator] + b,
        ],
        first,
      ),
    ),
}));

const byMathjs = (text) => {
  try {
    return math.evaluate(text).toFraction();
  } catch (error) {
    if (/division by zero/i.test(error.message)) return DIVISION_BY_ZERO;
    throw error;
  }
};

test("random expressions agree with mathjs in Fraction mode", () => {
  holds(
    [expression],
    ([ours, theirs]) => {
      const { value, error } = evaluate({ cells: [...ours] });
      expect(error ?? value.toFraction()).toBe(byMathjs(theirs));
    },
    1500,
  );
});

import * as fc from "fast-check";
import { holds } from "../../../../test/property";
import { isExpression } from "./cells";
import { TOO_LONG } from "./editing";
import { NOT_A_SUM, NOTHING_TO_PASTE, readPaste } from "./readPaste";

const pasted = (text, mark = ".") => {
  const { cells, refusal } = readPaste(text, mark);
  return refusal ?? cells.join("");
};

test.each([
  ["3,000*4", "3000×4"],
  ["(4 - -4)", "(4−−4)"],
  ["$18.20 / 4", "18.20÷4"],
  ["7 x 6", "7×6"],
  ["10x5", "10×5"],
  ["(1,480 + 95) × 8%", "(1480+95)×8%"],
  ["-1.5e-12", "−0.0000000000015"],
  ["1e21", "1" + "0".repeat(21)],
  ["≈0.3333333333 × 3", "0.3333333333×3"],
  ["1,250 × 12 = 15,000", "1250×12"],
  ["2 ÷ 3 = 0.67", "2÷3"],
  ["2+2=", "2+2"],
  ["=1+1\r\n", "1+1"],
  ["１２＋３", "12+3"],
  ["+5", "5"],
  ["5/0", "5÷0"],
  ["$-5", "−5"],
])("%j pastes as %s", (text, cells) => expect(pasted(text)).toBe(cells));

test("a comma follows the device", () => {
  expect(pasted("1\u202f234.5 + 3,000", ",")).toBe("1234.5+3.000");
});

test.each([
  "hello",
  "12abc",
  "1 2",
  "1\n234",
  "2^3",
  "2**3",
  "1.2.3",
  "0x10",
  "2+2=5",
  "1=1=1",
  "1)",
  "()",
  "$",
  "alert(1)",
])("%j is refused", (text) => expect(pasted(text)).toBe(NOT_A_SUM));

test("empty and overlong text say so", () => {
  expect(
    [" ", "1".repeat(501), "1e999", "1".repeat(1e6)].map((text) =>
      pasted(text),
    ),
  ).toEqual([NOTHING_TO_PASTE, TOO_LONG, TOO_LONG, TOO_LONG]);
});

test("any text gives an expression or a refusal", () => {
  holds(
    [
      fc.oneof(
        fc.string({ unit: "binary" }),
        fc.string({ unit: fc.constantFrom(..."0129.,e+-*/x%()= $≈") }),
      ),
    ],
    (text) => {
      const { cells, refusal } = readPaste(text, ".");
      expect(Boolean(refusal) || isExpression(cells.join(""))).toBe(true);
    },
    4000,
  );
});

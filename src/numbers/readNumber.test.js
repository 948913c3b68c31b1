import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import { holds } from "../../test/property";
import { KINDS, formatNumber } from "./formatNumber";
import { TERM_IN_MONTHS, PERCENTAGE, readField } from "./readField";
import { readNumber } from "./readNumber";
import { roundTo } from "./round";

const read = (text, mark = ".") => readNumber(text, mark).value?.toString();

test.each([
  ["1,5", "1.5"],
  ["0,125", "0.125"],
  ["1 234,5", "1234.5"],
  ["1 234,567", "1234.567"],
  ["$1,234.50", "1234.5"],
  ["1.234,5", "1234.5"],
  ["1,234,567", "1234567"],
  ["1.234.567", "1234567"],
  ["1,23,456", "123456"],
  ["12.000", "12"],
  ["1.", "1"],
  [".5", "0.5"],
  ["007", "7"],
  [" 12,50 € ", "12.5"],
  ["−5", "-5"],
  ["-$5", "-5"],
  ["$-5", "-5"],
  ["１２３．５", "123.5"],
  ["1\u202f234.5", "1234.5"],
  ["\u200e42\n", "42"],
  ["1.5e-3", "0.0015"],
  ["2E+3", "2000"],
])("reads %j as %s on any device", (text, value) => {
  expect([read(text, "."), read(text, ",")]).toEqual([value, value]);
});

test("12,000 follows the device's decimal mark", () => {
  expect([read("12,000", "."), read("12,000", ",")]).toEqual(["12000", "12"]);
});

test.each([
  "1.2.3",
  "1,23,4",
  "12abc",
  "1 2",
  "12\n345",
  "1,2.3",
  "1.5 000",
  "--1",
  "$5€",
  "2²",
  "½",
  "1/2",
  "e5",
  "0x10",
  "1_000",
])("refuses %j", (text) => expect(readNumber(text, ".")).toEqual({}));

test.each(["", " ", ".", ",", "-", "$"])("%j is still blank", (text) => {
  expect(readField(text, ".")).toEqual({});
});

test.each([
  ["-1", undefined, "Enter a number of 0 or more."],
  ["100.01", PERCENTAGE, "Enter a number from 0 to 100."],
  ["1.5", TERM_IN_MONTHS, "Enter a whole number from 1 to 600."],
  ["1e99", undefined, "Use at most 30 digits."],
  ["ten", undefined, "Enter one number, such as 1234.5."],
])("a field names what is wrong with %j", (text, limits, error) => {
  expect(readField(text, ".", limits)).toEqual({ error });
});

test("whatever the app shows reads back as the same number", () => {
  const devices = fc.constantFrom([".", ","], [",", "\u202f"], [".", ""]);
  holds(
    [
      fc.bigInt(-(10n ** 20n), 10n ** 20n),
      fc.integer({ min: 1, max: 1e6 }),
      fc.nat(10),
      devices,
    ],
    (n, d, decimals, [mark, separator]) => {
      const value = new Fraction(n, BigInt(d));
      const shown = formatNumber(value, KINDS.money, { decimals, separator });
      expect(readNumber(shown, mark).value.toFraction()).toBe(
        roundTo(value, decimals).toFraction(),
      );
    },
  );
});

test("no text throws, and none loses a digit", () => {
  holds(
    [
      fc.string({
        unit: fc.constantFrom(..."1123456789.,  -$a"),
        maxLength: 9,
      }),
    ],
    (text) => {
      const { digits } = readNumber(text, ".");
      if (digits)
        expect(digits.replace(/[.0]/g, "")).toBe(text.replace(/\D/g, ""));
    },
    5000,
  );
});

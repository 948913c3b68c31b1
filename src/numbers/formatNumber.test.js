import { Fraction } from "fraction.js";
import { KINDS, formatNumber } from "./formatNumber";

test.each([
  ["1.005", "money", null, "1.01"],
  ["-2.5", "sum", 0, "-3"],
  ["1000", "money", null, "1,000"],
  ["12.5", "money", null, "12.50"],
  ["12.5", "money", 4, "12.50"],
  ["12.54", "money", 1, "12.5"],
  ["9.999", "money", null, "10"],
  ["-0.001", "money", null, "0"],
  ["33.34", "share", 0, "33.34"],
  ["1/3", "measure", null, "0.333333"],
  ["1/3", "sum", 2, "0.33"],
  ["0.000000123456", "measure", null, "0.0000001235"],
  ["0.000000123456", "measure", 6, "0"],
  ["0.000000001", "measure", null, "0.000000001"],
  ["-0.0000000000015", "sum", null, "-1.5e-12"],
  ["0.000000000000099999", "sum", null, "1e-13"],
  ["999999999999999999999", "sum", null, "999,999,999,999,999,999,999"],
  ["999999999999999999999.9", "sum", 0, "1e21"],
  ["1234567890123456789012345", "money", null, "1.2345678901e24"],
])("%s as %s with decimals %s shows as %s", (value, kind, decimals, shown) => {
  expect(
    formatNumber(new Fraction(value), KINDS[kind], {
      decimals,
      separator: ",",
    }),
  ).toBe(shown);
});

test("no value shows as a dash", () => {
  expect(formatNumber(undefined, KINDS.money)).toBe("—");
});

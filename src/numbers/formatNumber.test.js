import { Fraction } from "fraction.js";
import { localeOf } from "../../test/device";
import { KINDS, forCopying, formatNumber } from "./formatNumber";
import { marksOf } from "./marks";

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
  ["2.5", "piece", null, "2.50"],
  ["199/200000", "piece", null, "0.000995"],
  ["289/300000", "piece", null, "0.0009633"],
  ["1/30", "piece", null, "0.03333"],
  ["0.099999", "piece", null, "0.10"],
  ["1/30", "piece", 2, "0.03"],
  ["0", "piece", null, "0"],
  ["0.00000064123", "rate", 2, "0.0000006412"],
  ["1/3", "rate", 2, "0.333333"],
  ["24.98", "bmi", 2, "25"],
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

test.each([
  ["en-US", "-1,234,567.5", "1,234"],
  ["de-DE", "-1.234.567,5", "1.234"],
  ["fr-FR", "-1\u202f234\u202f567,5", "1\u202f234"],
  ["en-IN", "-12,34,567.5", "1,234"],
  ["es-ES", "-1.234.567,5", "1234"],
  ["es-MX", "-1,234,567.5", "1,234"],
  ["ar-EG", "-1,234,567.5", "1,234"],
  ["ar-LB", "-1.234.567,5", "1.234"],
])("%s writes %s and %s", (tag, ...shown) => {
  const marks = marksOf(localeOf(tag));
  expect(
    ["-1234567.5", "1234"].map((value) =>
      formatNumber(new Fraction(value), KINDS.sum, marks),
    ),
  ).toEqual(shown);
});

test("a copy keeps the decimal mark, drops the separators and follows the region", () => {
  const copied = (value, tag) =>
    formatNumber(
      new Fraction(value),
      KINDS.money,
      forCopying(marksOf(localeOf(tag))),
    );
  expect(copied("1212.5", "en-US")).toBe("1212.50");
  expect(copied("1212.5", "de-DE")).toBe("1212,50");
  expect(copied(`15${"0".repeat(21)}`, "de-DE")).toBe("1,5e22");
});

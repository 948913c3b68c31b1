import * as fc from "fast-check";
import { localeOf } from "../../../test/device";
import { holds } from "../../../test/property";
import { marksOf } from "../../numbers/marks";
import { BASES, convertBase } from "./convertBase";

const convert = ({ locale = "en-US", ...input }) =>
  convertBase({ ...input, marks: marksOf(localeOf(locale)) });

test.each([
  ...["1.000", "1,5", "1,00", "1,000.5", "1e3", "$5"].map((text) => [
    text,
    10,
    "Invalid for base 10.",
  ]),
  ["1,000", 2, "Invalid for base 2."],
  ["102", 2, "Invalid for base 2."],
  ["0x1F", 10, "Invalid for base 10."],
  ["-1", 10, "Invalid for base 10."],
  ["1.5", 8, "Invalid for base 8."],
  [
    "9007199254740992",
    10,
    "Too large: the limit is 2^53−1 (9007199254740991).",
  ],
])("%j in base %i is refused", (text, base, error) => {
  expect(convert({ text, base })).toEqual({ error });
});

test("0b is a prefix only in base 2", () => {
  expect(
    [2, 16].map((base) => convert({ text: "0b11", base }).inBases[10]),
  ).toEqual(["3", "2833"]);
});

test("every result reads back as the same number", () => {
  holds([fc.maxSafeNat(), fc.constantFrom(...BASES)], (number, base) => {
    const text = convert({ text: String(number), base: 10 }).inBases[base];
    expect(convert({ text, base }).inBases[10]).toBe(String(number));
  });
});

test("base 10 reads a number as its region groups it", () => {
  const locales = ["en-US", "de-DE", "fr-FR", "de-CH", "en-IN"];
  const numbers = fc.oneof(fc.nat(999_999), fc.maxSafeNat());
  holds([numbers, fc.constantFrom(...locales)], (number, locale) => {
    const text = number.toLocaleString(locale);
    expect(convert({ text, base: 10, locale }).inBases[10]).toBe(`${number}`);
  });
});

import * as fc from "fast-check";
import { holds } from "../../../test/property";
import { BASES, convertBase } from "./convertBase";

test.each([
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
  expect(convertBase({ text, base })).toEqual({ error });
});

test("0b is a prefix only in base 2", () => {
  expect(
    [2, 16].map((base) => convertBase({ text: "0b11", base }).inBases[10]),
  ).toEqual(["3", "2833"]);
});

test("every result reads back as the same number", () => {
  holds([fc.maxSafeNat(), fc.constantFrom(...BASES)], (number, base) => {
    const text = convertBase({ text: String(number), base: 10 }).inBases[base];
    expect(convertBase({ text, base }).inBases[10]).toBe(String(number));
  });
});

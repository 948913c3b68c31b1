import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import { holds } from "../../../test/property";
import { comparePrices } from "./comparePrices";

const compare = (...rows) =>
  comparePrices({
    items: rows.map(([price, quantity, label]) => ({
      price: price && new Fraction(price),
      quantity: quantity && new Fraction(quantity),
      label,
    })),
  }).prices.map(({ isCheapest, leftOut }) => leftOut ?? isCheapest);

// Each label with its size in the smallest unit of its kind.
const KINDS = [
  { g: 1, Grams: 1, "gr.": 1, grammes: 1, KG: 1000, kilos: 1000, kgs: 1000 },
  { ml: 1, "㎖": 1, cl: 10, dL: 100, liter: 1000, Litres: 1000, ℓ: 1000 },
  { oz: 1, "oz.": 1, ounces: 1, lb: 16, " lbs": 16, Pounds: 16 },
  { "": 1, pcs: 1, pieces: 1, each: 1 },
  { "fl oz": 1, "fl. oz.": 1, "fluid ounces": 1 },
  { egg: 1, Eggs: 1 },
  { box: 1, boxes: 1 },
  { battery: 1, batteries: 1 },
  { loaf: 1, loaves: 1 },
];

test("however their units are spelt, the items that cost least for their size are marked", () => {
  const count = fc.integer({ min: 1, max: 12 });
  const lists = fc.constantFrom(...KINDS).chain((sizes) =>
    fc.array(
      fc.tuple(count, count, fc.constantFrom(...Object.entries(sizes))),
      {
        minLength: 2,
        maxLength: 5,
      },
    ),
  );
  holds([lists], (rows) => {
    const costs = rows.map(
      ([price, count, [, size]]) => price / (count * size),
    );
    expect(
      compare(...rows.map(([price, count, [label]]) => [price, count, label])),
    ).toEqual(costs.map((cost) => cost === Math.min(...costs)));
  });
});

test.each([
  ["tub", "tubes"],
  ["oz", "fl oz"],
  ["lb", "kg"],
  ["constructor", "piece"],
])("%s is not ranked with %s, and both say so", (...labels) => {
  expect(compare(...labels.map((label) => [1, 1, label]))).toEqual(
    labels.map(() => expect.stringMatching(/^no other item has a price/)),
  );
});

test("an unfinished item says that it is left out, once others are compared", () => {
  const [unfinished, blank] = [
    [1, "0", ""],
    [undefined, undefined, ""],
  ];
  expect(compare([1, 1, ""], unfinished)).toEqual([undefined, undefined]);
  expect(compare([1, 1, ""], [2, 1, ""], unfinished, blank)).toEqual([
    true,
    false,
    "it needs a price and a quantity above 0",
    undefined,
  ]);
});

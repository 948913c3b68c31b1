import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import meant from "../../../../test/cases/meant.json";
import { pressAll } from "../../../../test/editor";
import { holds } from "../../../../test/property";
import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { evaluate } from "./evaluate";
import { percentOffer } from "./percentOffer";

const offerAfter = (keys) => percentOffer(pressAll(keys).sum.cells);

test.each(meant.filter((each) => "offer" in each))(
  "$keys offers $offer",
  ({ keys, offer }) => {
    const offered = offerAfter(keys);
    expect(offered ? formatNumber(offered.value, KINDS.sum) : null).toBe(offer);
  },
);

test.each([
  ["1200+19%", "1200×119%", "1428"],
  ["1200+19%=", "1200×119%", "1428"],
  ["1200+19%+", "1200×119%+", "1428"],
  ["1200−10%+19%", "1200×90%×119%", "1285.2"],
  ["100+50−10%", "(100+50)×90%", "135"],
  ["100+10%+50+10%", "(100×110%+50)×110%", "176"],
  ["3×40+7.5%", "3×40×107.5%", "129"],
  ["−80+25%", "−80×125%", "-100"],
  ["100+10%±", "100×90%", "90"],
  ["100−150%", "100×−50%", "-50"],
  ["2×(100+10%", "2×(100×110%", "220"],
  ["1÷3=+50%", "(1÷3)×150%", "0.5"],
])("%s is offered as %s, which is %s", (keys, text, shown) => {
  const { cells, value } = offerAfter(keys);
  expect([cells.join(""), formatNumber(value, KINDS.sum)]).toEqual([
    text,
    shown,
  ]);
});

test.each([
  "−10%",
  "5×−10%",
  "(−10%",
  "5+10%%",
  "5+(10)%",
  "5+10%×",
  "5+10%(2)",
  "1÷0+5%",
])("%s has no other reading to offer", (keys) => {
  expect(offerAfter(keys)).toBeUndefined();
});

// A sum is made as a tree, which is both written out and worked out: `{ text, value, shares }`.
const number = fc.integer({ min: 1, max: 99_999 }).map((cents) => ({
  text: String(cents / 100),
  value: new Fraction(cents, 100),
  shares: 0,
}));
const percentage = number.map(({ text, value }) => ({
  text: `${text}%`,
  value: value.div(100),
  shares: 0,
  isPercentage: true,
}));
const negative = fc.oneof(number, percentage).map((operand) => ({
  ...operand,
  text: `−${operand.text}`,
  value: operand.value.neg(),
}));

const WORK = {
  "+": (a, b) => a.add(b),
  "−": (a, b) => a.sub(b),
  "×": (a, b) => a.mul(b),
  "÷": (a, b) => a.div(b),
};

const joined = (left, [operator, right]) => {
  if (operator === "÷" && right.value.equals(0)) return left;
  const isShare = right.isPercentage && "+−".includes(operator);
  return {
    text: left.text + operator + right.text,
    value: WORK[operator](
      left.value,
      isShare ? left.value.mul(right.value) : right.value,
    ),
    shares: left.shares + right.shares + (isShare ? 1 : 0),
  };
};

const chain = (part, operators, maxLength) =>
  fc
    .tuple(
      part,
      fc.array(fc.tuple(fc.constantFrom(...operators), part), { maxLength }),
    )
    .map(([first, others]) => others.reduce(joined, first));

const sumsOf = (depth) => {
  const brackets = () =>
    sumsOf(depth - 1).map(({ text, value, shares }) => ({
      text: `(${text})`,
      value,
      shares,
    }));
  const operand = fc.oneof(
    number,
    percentage,
    negative,
    depth > 0 ? brackets() : number,
  );
  return chain(fc.oneof(operand, percentage, chain(operand, "×÷", 2)), "+−", 4);
};

test("the offer takes every added or subtracted percentage as a share of what is before it", () => {
  holds(
    [sumsOf(2)],
    ({ text, value, shares }) => {
      const offer = percentOffer([...text]);
      expect(offer?.percents.length ?? 0).toBe(shares);
      expect(evaluate(offer ?? { cells: [...text] }).value).toEqual(value);
      if (!offer) return;
      expect(formatNumber(offer.value, KINDS.sum)).toBe(
        formatNumber(value, KINDS.sum),
      );
      expect(percentOffer(offer.cells)).toBeUndefined();
    },
    1500,
  );
});

import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import { holds } from "../../../test/property";
import { divideRounded } from "../../numbers/round";
import { repayment } from "./repayment";

const loanOf = (method, principal, rate, months, places = 2) =>
  repayment({
    method,
    principal: new Fraction(principal),
    rate: new Fraction(rate),
    months: new Fraction(months),
    places,
  });

const shown = (row) => Object.values(row).map(String);

test("every shown digit is that of the exact formula", () => {
  const rates = fc.oneof(
    fc.bigInt(1n, 10n ** 10n).map((n) => new Fraction(n, 10n ** 8n)),
    fc.constant(new Fraction(1n, 10n ** 28n)),
  );
  holds(
    [fc.bigInt(1n, 10n ** 29n), rates, fc.integer({ min: 1, max: 600 })],
    (principal, rate, months) => {
      const { n, d } = rate.div(1200);
      const [grown, start] = [(n + d) ** BigInt(months), d ** BigInt(months)];
      const exact = divideRounded(
        principal * n * grown * 10n ** 10n,
        d * (grown - start),
      );
      expect(
        loanOf("level", principal, rate, months, 10).payment.mul(10n ** 10n).n,
      ).toBe(exact);
    },
    200,
  );
});

test("an exact half cent rounds up, though the monthly rate never ends", () => {
  expect(String(loanOf("level", "1.2", "5", 1).payment)).toBe("1.21");
});

test("the schedule's rows", () => {
  expect(shown(loanOf("level", 200000, "7.5", 180).rowFor(1))).toEqual([
    "1854.02",
    "604.02",
    "1250",
    "199395.98",
  ]);
  expect(shown(loanOf("level", 12000, 0, 12).rowFor(3))).toEqual([
    "1000",
    "1000",
    "0",
    "9000",
  ]);
  expect(shown(loanOf("bullet", 10000, 12, 12).rowFor(11))).toEqual([
    "100",
    "0",
    "100",
    "10000",
  ]);
  expect(shown(loanOf("bullet", 10000, 12, 12).rowFor(12))).toEqual([
    "10100",
    "10000",
    "100",
    "0",
  ]);
});

test("the balance falls to exactly 0, also at 100% over 600 months", () => {
  const loan = loanOf("level", 10000, 100, 600);
  const balances = Array.from({ length: 600 }, (_, index) =>
    loan.rowFor(index + 1).balance.valueOf(),
  );
  expect(balances).toEqual(balances.toSorted((a, b) => b - a));
  expect(balances.slice(-2)).toEqual([769.23, 0]);
});

import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import { holds } from "../../../test/property";
import { roundTo } from "../../numbers/round";
import { depositPayout } from "./depositPayout";

const hundredths = (most) =>
  fc.nat(most).map((count) => new Fraction(count, 100));

test("compound interest is that of an account kept month by month", () => {
  const terms = [
    fc.constantFrom("lump", "monthly"),
    hundredths(1e7),
    hundredths(1e4),
    fc.integer({ min: 1, max: 24 }),
    hundredths(1e4),
  ];
  holds(terms, (type, amount, rate, months, tax) => {
    let [paidIn, balance] = [new Fraction(0), new Fraction(0)];
    for (let month = 0; month < months; month++) {
      const payment = type === "monthly" || month === 0 ? amount : 0;
      paidIn = paidIn.add(payment);
      balance = balance.add(payment).mul(rate.div(1200).add(1));
    }
    const earned = balance.sub(paidIn);
    const [interest, taxDue] = [
      roundTo(earned, 2),
      roundTo(earned.mul(tax).div(100), 2),
    ];
    expect(
      depositPayout({
        type,
        kind: "compound",
        amount,
        rate,
        months: new Fraction(months),
        tax,
        places: 2,
      }),
    ).toEqual({
      interest,
      taxDue,
      payout: paidIn.add(interest).sub(taxDue),
    });
  });
});

import { growth, ONE, scaled } from "../../numbers/growth";
import { roundTo } from "../../numbers/round";

// A plan gives what is paid in a month, and a `share` of the debt left after one.

const bulletPlan = ({ principal, monthlyRate, months }) => {
  const interest = principal.mul(monthlyRate);
  return {
    paymentIn: (month) =>
      month === months ? interest.add(principal) : interest,
    debtAfter: (month, share) => principal.mul(month === months ? 0 : share),
    total: interest.mul(months).add(principal),
  };
};

const interestFreePlan = ({ principal, months }) => ({
  paymentIn: () => principal.div(months),
  debtAfter: (month, share) =>
    principal
      .mul(share)
      .mul(months - month)
      .div(months),
  total: principal,
});

// Each month's debt has a closed form, so no error builds up from row to row.
const levelPlan = ({ principal, monthlyRate, months }) => {
  const full = growth(monthlyRate, months);
  const payments = (count) =>
    scaled(principal.mul(monthlyRate).mul(count), full, full - ONE);
  const payment = payments(1);
  return {
    paymentIn: () => payment,
    debtAfter: (month, share) =>
      scaled(
        principal.mul(share),
        full - growth(monthlyRate, month),
        full - ONE,
      ),
    total: payments(months),
  };
};

/** A loan's figures, rounded to `places`, and `rowFor(month)` for its schedule. */
export const repayment = ({
  method,
  principal,
  rate,
  months: term,
  places,
}) => {
  const monthlyRate = rate.div(1200);
  const round = (value) => roundTo(value, places);
  // A bullet loan's payments do not depend on its term.
  if (!term) {
    const { paymentIn } = bulletPlan({ principal, monthlyRate, months: 1 });
    return { payment: round(paymentIn(0)), finalPayment: round(paymentIn(1)) };
  }

  const months = term.valueOf();
  const level = rate.equals(0) ? interestFreePlan : levelPlan;
  const plan = (method === "bullet" ? bulletPlan : level)({
    principal,
    monthlyRate,
    months,
  });
  const totalRepaid = round(plan.total);
  // For a bullet loan this is the monthly interest, even if its only month is its last.
  const payment = round(plan.paymentIn(0));
  const finalPayment = round(plan.paymentIn(months));

  return {
    months,
    payment,
    finalPayment,
    totalInterest: totalRepaid.sub(round(principal)),
    totalRepaid,
    addsUp: payment
      .mul(months - 1)
      .add(finalPayment)
      .equals(totalRepaid),
    rowFor: (month) => {
      const paid = round(plan.paymentIn(month));
      const interest = round(plan.debtAfter(month - 1, monthlyRate));
      return {
        payment: paid,
        principal: paid.sub(interest),
        interest,
        balance: round(plan.debtAfter(month, 1)),
      };
    },
  };
};

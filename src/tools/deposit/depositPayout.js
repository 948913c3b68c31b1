import { growth, ONE, scaled } from "../../numbers/growth";
import { roundTo } from "../../numbers/round";

/** Makes the function from an amount to its interest. Monthly savings are paid in at the start of each month. */
const interestUnder = ({ type, kind, monthlyRate, months }) => {
  if (kind === "simple" || monthlyRate.equals(0)) {
    const monthsEarning =
      type === "lump" ? months : (months * (months + 1)) / 2;
    return (amount) => amount.mul(monthlyRate).mul(monthsEarning);
  }
  const gain = growth(monthlyRate, months) - ONE;
  if (type === "lump") return (amount) => scaled(amount, gain, ONE);
  return (amount) =>
    scaled(amount.mul(monthlyRate.add(1)).div(monthlyRate), gain, ONE).sub(
      amount.mul(months),
    );
};

/** The payout is the principal plus the interest less the tax, as each is shown. */
export const depositPayout = ({
  type,
  kind,
  amount,
  rate,
  months,
  tax,
  places,
}) => {
  const interestOn = interestUnder({
    type,
    kind,
    monthlyRate: rate.div(1200),
    months: months.valueOf(),
  });
  const principal = roundTo(
    type === "lump" ? amount : amount.mul(months),
    places,
  );
  const interest = roundTo(interestOn(amount), places);
  // Interest is proportional to the amount, so this is the tax with nothing rounded first.
  const taxDue = roundTo(interestOn(amount.mul(tax).div(100)), places);
  return { interest, taxDue, payout: principal.add(interest).sub(taxDue) };
};

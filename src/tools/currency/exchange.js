import { readNumber } from "../../numbers/reading/readNumber";

// A rate's published digits are exact; the float that holds them is not.
const exactRate = (rate) =>
  rate && readNumber(String(rate), { point: "." }).value;

/** The cross rate between two currencies, from rates against one base, and an amount at that rate. */
export const exchange = ({ amount, from, to, rates }) => {
  const [fromRate, toRate] = [rates[from], rates[to]].map(exactRate);
  if (!fromRate || !toRate) return {};
  const rate = toRate.div(fromRate);
  return { rate, value: amount?.mul(rate) };
};

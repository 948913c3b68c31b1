import { roundTo } from "../../numbers/round";

/** Splits a price into supply price and VAT, rounded so that the two add up to the total. */
export const splitVat = ({ mode, price, rate, places }) => {
  const share = rate.div(100);
  if (mode === "inclusive") {
    const total = roundTo(price, places);
    const supply = roundTo(price.div(share.add(1)), places);
    return { supply, vat: total.sub(supply), total };
  }
  const supply = roundTo(price, places);
  const vat = roundTo(price.mul(share), places);
  return { supply, vat, total: supply.add(vat) };
};

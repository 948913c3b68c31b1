import { roundTo } from "../../numbers/round";

/** The amount saved is the price less the price after discount, as both are shown. */
export const discountPrice = ({ price, discount, tax, places }) => {
  const after = price.sub(price.mul(discount).div(100));
  return {
    saved: roundTo(price, places).sub(roundTo(after, places)),
    after,
    final: after.mul(tax.div(100).add(1)),
  };
};

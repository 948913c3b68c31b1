import { roundTo } from "../../numbers/round";

/** Each share is rounded up to whole cents; `surplus` is what that collects over the total. */
export const splitBill = ({ mode, amount, people, tip }) => {
  if (!amount) return mode === "fixed" && tip.gt(0) ? { gratuity: tip } : {};
  const gratuity =
    mode === "percent" ? roundTo(amount.mul(tip).div(100), 2) : tip;
  const total = amount.add(gratuity);
  if (!people) return { gratuity, total };
  const share = total.div(people).ceil(2);
  return { gratuity, total, share, surplus: share.mul(people).sub(total) };
};

import { measuresOf } from "./measures";

/**
 * Each item's price per piece and per `standard` unit, and whether it is the
 * cheapest by that unit. One that others are compared without says why it is `leftOut`.
 */
export const comparePrices = ({ items }) => {
  const measures = measuresOf(items.map(({ label }) => label));
  const priced = items.map(({ price, quantity, label }, index) => {
    const { standard, count } = measures[index];
    const perPiece = price && quantity?.gt(0) ? price.div(quantity) : undefined;
    return {
      unit: label.trim() || "piece",
      perPiece,
      standard,
      perStandard: perPiece?.mul(count),
      isConverted: count > 1,
      isBegun: Boolean(price ?? quantity),
    };
  });
  const complete = priced.filter(({ perPiece }) => perPiece);

  const standingOf = ({ standard, perStandard, isBegun }) => {
    if (complete.length < 2 || !isBegun) return {};
    if (!perStandard)
      return { leftOut: "it needs a price and a quantity above 0" };
    const rivals = complete.filter((other) => other.standard === standard);
    return rivals.length > 1
      ? {
          isCheapest: rivals.every((other) =>
            perStandard.lte(other.perStandard),
          ),
        }
      : { leftOut: `no other item has a price per ${standard}` };
  };

  return {
    hasMixedUnits: new Set(complete.map(({ standard }) => standard)).size > 1,
    prices: priced.map((item) => ({ ...item, ...standingOf(item) })),
  };
};

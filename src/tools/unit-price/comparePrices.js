// Units that are ranked together: how many of each make a kilogram or a litre.
const MEASURES = new Map([
  ["g", { standard: "kg", count: 1000 }],
  ["kg", { standard: "kg", count: 1 }],
  ["ml", { standard: "L", count: 1000 }],
  ["cl", { standard: "L", count: 100 }],
  ["l", { standard: "L", count: 1 }],
]);

const priceOf = ({ price, quantity, label }) => {
  const unit = label.trim() || "piece";
  const key = unit.replace(/\s/g, "").toLowerCase();
  const { standard, count = 1 } = MEASURES.get(key) ?? {};
  const perPiece = price && quantity?.gt(0) ? price.div(quantity) : undefined;
  return {
    unit,
    perPiece,
    group: standard ?? key,
    rankedUnit: standard ?? unit,
    perRankedUnit: perPiece?.mul(count),
    isConverted: count > 1,
  };
};

/**
 * Each item's price per piece and per `rankedUnit`, and whether it is the
 * cheapest by that unit. An item with nothing to be compared with is not marked.
 */
export const comparePrices = ({ items }) => {
  const priced = items.map(priceOf);
  const complete = priced.filter(({ perPiece }) => perPiece);
  const isCheapest = ({ group, perRankedUnit }) => {
    const rivals = complete.filter((other) => other.group === group);
    return (
      perRankedUnit !== undefined &&
      rivals.length > 1 &&
      rivals.every((other) => perRankedUnit.lte(other.perRankedUnit))
    );
  };
  return {
    hasMixedUnits: new Set(complete.map(({ group }) => group)).size > 1,
    prices: priced.map((item) => ({ ...item, isCheapest: isCheapest(item) })),
  };
};

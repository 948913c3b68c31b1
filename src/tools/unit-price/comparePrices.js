const unitOf = (label) => label.replace(/\s/g, "").toLowerCase();

/**
 * Each item's price per piece, and whether it is the cheapest of those with its
 * unit. An item with nothing to be compared with is not marked.
 */
export const comparePrices = ({ items }) => {
  const priced = items.map(({ price, quantity, label }) => ({
    perPiece: price && quantity?.gt(0) ? price.div(quantity) : undefined,
    unit: unitOf(label),
  }));
  const complete = priced.filter(({ perPiece }) => perPiece);
  return {
    hasMixedUnits: new Set(complete.map(({ unit }) => unit)).size > 1,
    prices: priced.map(({ perPiece, unit }) => {
      const rivals = perPiece
        ? complete.filter((other) => other.unit === unit)
        : [];
      return {
        perPiece,
        isCheapest:
          rivals.length > 1 &&
          rivals.every((other) => perPiece.lte(other.perPiece)),
      };
    }),
  };
};

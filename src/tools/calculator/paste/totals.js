// Finds the rows of a range that may be a total of others. A row is
// `{ label, digits, size }`. Floats will do, as they only decide what is asked.

const SAYS_TOTAL =
  /total|totaal|^sum$|summ[ae]\b|gesamt|toplam|razem|celkem|итог|всего|[合小総總总][計计]|[합소총]계|مجموع|إجمالي|कुल|รวม|tổng|jumlah/i;

const placesOf = ({ digits }) => digits.split(".")[1]?.length ?? 0;

/** Whether a row is the sum of the first two or more `others`, but for places that a sheet hides. */
const sumsUp = (row, others) => {
  const unit = 10 ** -placesOf(row);
  let sum = 0;
  return others.some(({ size }, index) => {
    sum += size;
    const rounding = ((index + 2) * unit) / 2;
    const slack = Math.min(rounding, Math.abs(row.size) / 100);
    return index > 0 && Math.abs(sum - row.size) <= slack;
  });
};

/** The index of the first such row from `start` on, or -1. */
export const nextTotal = (rows, start) =>
  rows.findIndex(
    (row, index) =>
      index >= start &&
      row.label &&
      row.size !== 0 &&
      rows.some((other) => other !== row && other.size !== 0) &&
      (SAYS_TOTAL.test(row.label) ||
        sumsUp(row, rows.slice(0, index).reverse())),
  );

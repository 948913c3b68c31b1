// The digits and marks of one number, without its sign or currency.

export const otherMark = (mark) => (mark === "." ? "," : ".");

// 1,234,567, or 12,34,567 as India writes it, with "_" for the separator.
const GROUPED = /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d{2})+_\d{3})$/;

const ungroup = (whole) => {
  const separator = whole.match(/\D/)?.[0];
  if (!separator) return whole;
  const groups = whole.split(separator);
  return GROUPED.test(groups.join("_")) ? groups.join("") : undefined;
};

const movePoint = (whole, decimals, exponent) => {
  const point = whole.length + exponent;
  const digits =
    "0".repeat(Math.max(-point, 0)) + (whole + decimals).padEnd(point, "0");
  const split = Math.max(point, 0);
  return [digits.slice(0, split), digits.slice(split)];
};

/** The number in plain digits, such as "1234.5", if it can be read with `point` as its decimal mark. */
export const readFigures = (figures, point) => {
  const [mantissa, exponent] = figures.replace("٫", point).split(/e/i);
  const [typedWhole, typedDecimals = "", more] = mantissa.split(point);
  const ungrouped = ungroup(typedWhole);
  // In 1.234e5 the point is no separator, on any device.
  const isSound =
    ungrouped !== undefined &&
    more === undefined &&
    !/\D/.test(typedDecimals) &&
    !(exponent && typedWhole.includes("."));
  if (!isSound) return undefined;
  const [whole, decimals] = movePoint(
    ungrouped,
    typedDecimals,
    Number(exponent ?? 0),
  );
  return (whole.replace(/^0+/, "") || "0") + (decimals && `.${decimals}`);
};

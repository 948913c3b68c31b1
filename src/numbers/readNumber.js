import { Fraction } from "fraction.js";
import { toAscii } from "../text/toAscii";

const CURRENCY = "[$¢£¤¥֏؋৳฿៛\\u20a0-\\u20c0﷼￠￡￥￦]";
const NUMBER = new RegExp(
  `^([+-]?) *(${CURRENCY}?) *([+-]?)([\\d., ]*?)(?:e([+-]?\\d{1,3}))? *(${CURRENCY}?)$`,
  "i",
);

// 1,234,567, or 12,34,567 as India writes it, with "_" for the separator.
const GROUPED = /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d{2})+_\d{3})$/;

/** Where the decimal mark stands in the text, or -1 if it has none. */
const findDecimalMark = (text, deviceMark) => {
  const last = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const isRepeated = last >= 0 && text.indexOf(text[last]) < last;
  const isThousands = deviceMark === "." && /^[1-9]\d{0,2},\d{3}$/.test(text);
  return isRepeated || isThousands ? -1 : last;
};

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

/**
 * Reads a number as people type or paste it.
 *
 * Returns `{ value, digits }`, where `digits` is its size written plainly;
 * `{ blank: true }` while no digit has been typed; and `{}` for anything else.
 */
export const readNumber = (text, deviceMark) => {
  const match = toAscii(text).replace(/ +/g, " ").match(NUMBER);
  if (!match) return {};
  const [, sign, prefix, lateSign, body, exponent, suffix] = match;
  if ((sign && lateSign) || (prefix && suffix)) return {};

  const figures = body.trim();
  if (/^[.,]?$/.test(figures)) return exponent ? {} : { blank: true };

  const mark = findDecimalMark(figures, deviceMark);
  const typedWhole = ungroup(mark < 0 ? figures : figures.slice(0, mark));
  const typedDecimals = mark < 0 ? "" : figures.slice(mark + 1);
  if (typedWhole === undefined || /\D/.test(typedDecimals)) return {};

  const [whole, decimals] = movePoint(
    typedWhole,
    typedDecimals,
    Number(exponent ?? 0),
  );
  const digits =
    (whole.replace(/^0+/, "") || "0") + (decimals && `.${decimals}`);
  const size = new Fraction(digits);
  return { value: (sign || lateSign) === "-" ? size.neg() : size, digits };
};

import { divideRounded, powerOfTen } from "./round";

export const NO_RESULT = "—";

/**
 * How each kind of figure is shown while Decimal places is on Auto: at most
 * `places`; at least `cents` unless it is whole; and, with `neverZero`, four
 * significant digits where it would round to 0. A `precise` one always has
 * four, even past its places. `fixed` ignores the setting.
 */
export const KINDS = {
  sum: { places: 10, neverZero: true },
  measure: { places: 6, neverZero: true },
  money: { places: 2, cents: 2 },
  share: { places: 2, cents: 2, fixed: true },
  piece: { places: 4, cents: 2, precise: true },
  rate: { places: 6, precise: true, fixed: true },
  average: { places: 2 },
  energy: { places: 1 },
  bmi: { places: 1, fixed: true },
};

const SMALL_DIGITS = 4;
const LARGE_DIGITS = 11;
const SMALLEST_PLAIN_EXPONENT = -9;
const LARGEST_PLAIN_DIGITS = 21;

/** Whether a separator follows the digit that has `after` more in a whole part of `length`. */
export const isGroupEnd = (after, length, { groupSize = 3, groupsFrom = 4 }) =>
  length >= groupsFrom && after >= 3 && (after - 3) % groupSize === 0;

const groupDigits = (whole, format) => {
  if (!format.separator) return whole;
  let grouped = "";
  let start = 0;
  for (let end = 1; end <= whole.length - 3; end++) {
    if (!isGroupEnd(whole.length - end, whole.length, format)) continue;
    grouped += whole.slice(start, end) + format.separator;
    start = end;
  }
  return grouped + whole.slice(start);
};

/** Writes plain digits, such as "-1234.50" or "1.5e21", with a format's marks. */
export const formatDigits = (digits, format) => {
  const sign = digits[0] === "-" ? "-" : "";
  const [whole, rest] = digits.slice(sign.length).split(".");
  if (whole.includes("e")) return digits;
  const decimals = rest === undefined ? "" : (format.point ?? ".") + rest;
  return sign + groupDigits(whole, format) + decimals;
};

/** The whole part and the decimals, without trailing zeros, of a size rounded to `places`. */
const toPlaces = ({ n, d }, places) => {
  const digits = String(divideRounded(n * powerOfTen(places), d)).padStart(
    places + 1,
    "0",
  );
  const point = digits.length - places;
  return [digits.slice(0, point), digits.slice(point).replace(/0+$/, "")];
};

const toSignificant = ({ n, d }, count) => {
  const digitsAt = (exponent) => {
    const shift = count - 1 - exponent;
    return shift < 0 ? [n, d * powerOfTen(-shift)] : [n * powerOfTen(shift), d];
  };
  let exponent = String(n).length - String(d).length;
  const [top, bottom] = digitsAt(exponent);
  if (top < bottom * powerOfTen(count - 1)) exponent -= 1;
  const digits = String(divideRounded(...digitsAt(exponent)));
  // 9.9999 rounds up into a further digit.
  return {
    digits: digits.replace(/0+$/, ""),
    exponent: exponent + digits.length - count,
  };
};

const scientific = ({ digits, exponent }) =>
  `${digits[0]}${digits.length > 1 ? "." : ""}${digits.slice(1)}e${exponent}`;

const small = ({ digits, exponent }) =>
  exponent < SMALLEST_PLAIN_EXPONENT
    ? scientific({ digits, exponent })
    : `0.${"0".repeat(-exponent - 1)}${digits}`;

export const placesFor = (kind, decimals) =>
  kind.fixed ? kind.places : (decimals ?? kind.places);

const roundedSize = (value, kind, decimals) => {
  const places = placesFor(kind, decimals);
  const isAuto = decimals === null || kind.fixed;
  const [whole, fraction] = toPlaces(value, places);
  if (whole.length > LARGEST_PLAIN_DIGITS) {
    return scientific(toSignificant(value, LARGE_DIGITS));
  }
  const isTooRough =
    whole === "0" &&
    (kind.precise
      ? value.n * powerOfTen(places) < value.d * powerOfTen(SMALL_DIGITS - 1)
      : kind.neverZero && fraction === "");
  const size =
    isAuto && isTooRough && value.n !== 0n
      ? small(toSignificant(value, SMALL_DIGITS))
      : whole + (fraction && `.${fraction}`);
  const point = size.indexOf(".");
  const cents = Math.min(kind.cents ?? 0, places);
  return point < 0 ? size : size.padEnd(point + 1 + cents, "0");
};

/**
 * Writes a fraction for people to read. The format has the device's marks, and
 * the `decimals` setting, which is null for Auto. Without one: 1234.5.
 */
export const formatNumber = (value, kind, format = {}) => {
  if (!value) return NO_RESULT;
  const size = roundedSize(value, kind, format.decimals ?? null);
  const isNegative = value.s < 0n && size !== "0";
  return formatDigits(isNegative ? `-${size}` : size, format);
};

const MOST_PLACES = 20;

/** A kind with as many places more than the setting as it takes for different values, and 0, to read differently. */
export const tellingApart = (values, kind, decimals) => {
  const sizes = values.filter((value) => value && value.n !== 0n);
  const count = new Set(sizes.map((value) => value.toFraction())).size;
  const precise = kind.precise && decimals === null;
  for (let places = placesFor(kind, decimals); ; places++) {
    const wider = { ...kind, places, precise, fixed: true };
    const texts = new Set(sizes.map((value) => formatNumber(value, wider)));
    const areApart = texts.size === count && !texts.has("0");
    if (areApart || places >= MOST_PLACES) return wider;
  }
};

/** The format for the clipboard: the device's decimal mark, and no separators. */
export const forCopying = (format) => ({ ...format, separator: "" });

/** A fraction's size in digits, if at most `places` decimals hold it exactly. */
export const exactDigits = (value, places) =>
  powerOfTen(places) % value.d === 0n
    ? toPlaces(value, places).filter(Boolean).join(".")
    : undefined;

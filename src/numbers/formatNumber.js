import { divideRounded, powerOfTen } from "./round";

export const NO_RESULT = "—";

/**
 * How each kind of figure is shown while Decimal places is on Auto: at most
 * `places`; at least `cents` unless it is whole; and, with `neverZero`, four
 * significant digits where it would round to 0. `fixed` ignores the setting.
 */
export const KINDS = {
  sum: { places: 10, neverZero: true },
  measure: { places: 6, neverZero: true },
  money: { places: 2, cents: 2 },
  share: { places: 2, cents: 2, fixed: true },
  piece: { places: 4 },
  average: { places: 2 },
  body: { places: 1 },
};

const SMALL_DIGITS = 4;
const LARGE_DIGITS = 11;
const SMALLEST_PLAIN_EXPONENT = -9;
const LARGEST_PLAIN_DIGITS = 21;

const groupDigits = (whole, separator) => {
  let grouped = whole.slice(0, whole.length % 3 || 3);
  for (let at = grouped.length; at < whole.length; at += 3) {
    grouped += separator + whole.slice(at, at + 3);
  }
  return grouped;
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

/** Writes a fraction for people to read. `decimals` is the setting: null for Auto. */
export const formatNumber = (
  value,
  kind,
  { decimals = null, separator = "" } = {},
) => {
  if (!value) return NO_RESULT;
  const sign = value.s < 0n ? "-" : "";
  const places = placesFor(kind, decimals);
  const [whole, fraction] = toPlaces(value, places);

  if (whole.length > LARGEST_PLAIN_DIGITS) {
    return sign + scientific(toSignificant(value, LARGE_DIGITS));
  }
  if (whole === "0" && fraction === "") {
    const showsSmall = kind.neverZero && decimals === null && value.n !== 0n;
    return showsSmall ? sign + small(toSignificant(value, SMALL_DIGITS)) : "0";
  }
  const cents = Math.min(kind.cents ?? 0, places);
  return (
    sign +
    groupDigits(whole, separator) +
    (fraction && `.${fraction.padEnd(cents, "0")}`)
  );
};

/** A fraction's size in digits, if at most `places` decimals hold it exactly. */
export const exactDigits = (value, places) =>
  powerOfTen(places) % value.d === 0n
    ? toPlaces(value, places).filter(Boolean).join(".")
    : undefined;

export const withoutSeparators = (shown) => shown.replace(/[,\u202f]/g, "");

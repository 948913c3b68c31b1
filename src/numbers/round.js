import { Fraction } from "fraction.js";
import { remembered } from "../memo/remembered";

export const powerOfTen = remembered((exponent) => 10n ** BigInt(exponent));

/** `top ÷ bottom` to the nearest whole number, halves up, for BigInts of 0 or more. */
export const divideRounded = (top, bottom) =>
  (2n * top + bottom) / (2n * bottom);

/** Rounds half away from zero, which Fraction's own `round` does not. */
export const roundTo = ({ s, n, d }, places) => {
  const scale = powerOfTen(places);
  return new Fraction(s * divideRounded(n * scale, d), scale);
};

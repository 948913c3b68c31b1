import { Fraction } from "fraction.js";
import { divideRounded, powerOfTen } from "./round";

// Exactly, (1 + rate)^600 has tens of thousands of digits. It is worked to 200
// places, which leaves more than 100 right for any input that a field takes.
// Rounding what is made of it to 80 then also restores an exact half cent.
const WORKING_PLACES = 200;
const KEPT = powerOfTen(80);

/** 1 in the fixed-point numbers that `growth` returns. */
export const ONE = powerOfTen(WORKING_PLACES);

/** `(1 + rate) ^ periods` as a fixed-point BigInt. */
export const growth = (rate, periods) => {
  let square = ONE + (rate.n * ONE) / rate.d;
  let product = ONE;
  for (let left = periods; left > 0; left >>= 1) {
    if (left & 1) product = (product * square) / ONE;
    if (left > 1) square = (square * square) / ONE;
  }
  return product;
};

/** `amount × top ÷ bottom` as a fraction, for fixed-point `top` and `bottom`. */
export const scaled = (amount, top, bottom) =>
  new Fraction(divideRounded(amount.n * top * KEPT, amount.d * bottom), KEPT);

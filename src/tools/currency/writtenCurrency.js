import { readAmount, tidy } from "../../numbers/reading/amount";

// What $ and £ mean to those who do not use a dollar or a pound of their own.
const BEST_KNOWN = ["USD", "GBP"];

/**
 * Nothing, unless the amount's `text` names a currency that `from` cannot be.
 * Then the `error`, and the currency that is `meant`, where it is the only
 * one that the text can be, or one of those that the user has `inUse`.
 */
export const currencyConflict = ({ text, marks, from, inUse }) => {
  const { currencies = [], isBlank } = readAmount(tidy(text), marks);
  if (isBlank || currencies.length === 0) return {};
  const codes = currencies.reduce((shared, list) =>
    shared.filter((code) => list.includes(code)),
  );
  if (codes.includes(from)) return {};
  if (codes.length === 1) {
    return {
      error: `This amount is in ${codes[0]}, not ${from}.`,
      meant: codes[0],
    };
  }
  return {
    error: `This amount is not in ${from}. Set From to its currency.`,
    meant: [...inUse, ...BEST_KNOWN].find((code) => codes.includes(code)),
  };
};

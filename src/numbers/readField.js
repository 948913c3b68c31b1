import { readNumber } from "./readNumber";

export const MAX_FIELD_LENGTH = 30;

export const PERCENTAGE = { min: 0, max: 100 };
export const TERM_IN_MONTHS = { min: 1, max: 600, whole: true };

const describeRange = ({ min, max, whole }) => {
  const kind = whole ? "a whole number" : "a number";
  return max === undefined
    ? `Enter ${kind} of ${min} or more.`
    : `Enter ${kind} from ${min} to ${max}.`;
};

/**
 * Reads a number field as `{ value }`, `{ error }`, or `{}` while it is blank.
 * The limits are exact, so one that is not whole is given as text.
 */
export const readField = (text, deviceMark, { min = 0, max, whole } = {}) => {
  const { value, digits, blank } = readNumber(text, deviceMark);
  if (blank) return {};
  if (!value) return { error: "Enter one number, such as 1234.5." };
  // Only an exponent can make so many; ".5" gains its leading zero.
  if (digits.length > MAX_FIELD_LENGTH + 1) {
    return { error: `Use at most ${MAX_FIELD_LENGTH} digits.` };
  }
  const fits =
    value.gte(min) &&
    (max === undefined || value.lte(max)) &&
    (!whole || value.d === 1n);
  return fits ? { value } : { error: describeRange({ min, max, whole }) };
};

import { readNumber } from "../../numbers/reading/readNumber";
import { toAscii } from "../../text/toAscii";

const PREFIXES = { 2: "0b", 8: "0o", 10: "", 16: "0x" };
const DIGITS = "0123456789abcdef";

export const BASES = [2, 8, 10, 16];

/** Decimal digits without their thousands separators. A decimal mark stays, to be refused. */
const ungrouped = (typed, marks) => {
  if (!/^[\d.,']+$/.test(typed)) return typed;
  const reading = readNumber(typed, marks);
  return (reading.question?.thousands ?? reading).digits ?? typed;
};

/** `{ inBases }`, the number in each base; `{ error }`; or `{}` while there are no digits. */
export const convertBase = ({ text, base, marks }) => {
  const prefix = PREFIXES[base];
  const typed = toAscii(text).replace(/ /g, "").toLowerCase();
  const bare = typed.startsWith(prefix) ? typed.slice(prefix.length) : typed;
  const digits = base === 10 ? ungrouped(bare, marks) : bare;
  if (digits === "") return {};
  if (![...digits].every((digit) => DIGITS.slice(0, base).includes(digit))) {
    return { error: `Invalid for base ${base}.` };
  }
  const number = BigInt(prefix + digits);
  if (number > BigInt(Number.MAX_SAFE_INTEGER)) {
    return {
      error: `Too large: the limit is 2^53−1 (${Number.MAX_SAFE_INTEGER}).`,
    };
  }
  return {
    inBases: Object.fromEntries(
      BASES.map((to) => [to, number.toString(to).toUpperCase()]),
    ),
  };
};

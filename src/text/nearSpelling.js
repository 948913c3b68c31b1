const MISSPELLABLE = /^[a-z]{4,24}$/;

/**
 * The source of a pattern for keys that differ from `key` in doubled letters and
 * in one slip after the first letter: one wrong, missing, extra or swapped.
 * Undefined for a key that is too short or too long to guess from.
 */
export const nearSpelling = (key) => {
  if (!MISSPELLABLE.test(key)) return undefined;
  const letters = key.match(/(.)\1*/g).map((run) => `${run[0]}+`);
  const from = (index) => letters.slice(index).join("");
  const slipFrom = (index) => {
    const [letter, next] = letters.slice(index);
    if (!letter) return "[a-z]?";
    const slips = [
      letter + slipFrom(index + 1),
      `[a-z]?${from(index + 1)}`,
      `[a-z]${from(index)}`,
      ...(next ? [next + letter + from(index + 2)] : []),
    ];
    return `(?:${slips.join("|")})`;
  };
  return letters[0] + slipFrom(1);
};

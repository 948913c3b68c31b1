import signs from "../data/currencySigns.json";

const codesIn = (table, sign) => {
  const key = [sign, sign.toLowerCase()].find((each) =>
    Object.hasOwn(table, each),
  );
  return key && table[key].split(" ");
};

const isAtHome = (sign, region) =>
  signs.atHome[region]
    ?.split(" ")
    .some((own) => own === sign || own === sign.toLowerCase());

/**
 * The currencies that a sign, code or word can mean, if any. After a number, a
 * sign that may be a magnitude or a unit (5K, 5 ft) counts only in its own `region`.
 */
export const currenciesOf = (written, { isAfter, region }) => {
  const sign = written.replace(/[ .]/g, "");
  return (
    codesIn(signs.anywhere, sign) ??
    (!isAfter || isAtHome(sign, region)
      ? codesIn(signs.before, sign)
      : undefined)
  );
};

/** Whether lists from `currenciesOf` can all mean one currency. */
export const areOneCurrency = (lists) =>
  lists.length < 2 ||
  lists[0].some((code) => lists.every((list) => list.includes(code)));

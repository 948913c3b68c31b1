import { nearSpelling } from "../../text/nearSpelling";
import { foldLetters, searchWords } from "../../text/searchKey";
import data from "./data/currencyTerms.json";

// The words around a currency in "the currency of Peru" or "Thai money".
const FILLER = /^(the|of|in|currency|money)$/;

/** The likeliest first. Names and countries are written as "| word word | word |". */
const TERMS = data.terms.map(
  ([code, signs, names, countries, otherCountries]) => ({
    code,
    key: code.toLowerCase(),
    signs,
    names,
    countries,
    all: ` ${code.toLowerCase()} ${names}${countries}${otherCountries}`,
  }),
);

const EVERY_CODE = [
  ...new Set([...data.mostTraded, ...TERMS.map(({ code }) => code).sort()]),
];

/** Tests of a currency, from the most to the least certain. */
const testsFor = (words) => {
  const key = words.join("");
  // "U.S.A." is one word.
  const wholes = [`| ${words.join(" ")} |`, `| ${key} |`];
  const isWhole = (text) => wholes.some((whole) => text.includes(whole));
  const has = (parts) => (text) => parts.every((part) => text.includes(part));
  const hasWords = has(words.map((word) => ` ${word} `));
  const hasStarts = has(words.map((word) => ` ${word}`));
  const hasSingulars = has(words.map((word) => ` ${word.replace(/s$/, "")} `));
  return [
    (currency) => currency.key === key,
    ({ countries }) => isWhole(countries),
    ({ names }) => key.length > 1 && hasWords(names),
    (currency) => currency.key.startsWith(key),
    ({ names }) => hasStarts(names),
    ({ all }) => hasStarts(all),
    ({ all }) => hasSingulars(all),
  ];
};

const codesBy = (tests) => [
  ...new Set(
    tests.flatMap((test) => TERMS.filter(test)).map(({ code }) => code),
  ),
];

const guesses = (words) => {
  const patterns = words
    .map((word) => nearSpelling(word) ?? word.replace(/\W/g, "\\$&"))
    .map((source) => new RegExp(` ${source} `));
  return codesBy([({ all }) => patterns.every((pattern) => pattern.test(all))]);
};

/**
 * The codes that are `matches` for a query, the likeliest first. Where nothing
 * matches, they may be those spelt nearly so, and then `areGuesses`.
 */
export const searchCurrencies = (query) => {
  const sign = foldLetters(query).replace(/[\s.]/g, "");
  if (sign === "") return { matches: EVERY_CODE };
  const words = searchWords(query).filter(
    (word, _, all) => all.length === 1 || !FILLER.test(word),
  );
  const hasSign = ({ signs }) => signs.includes(sign);
  if (words.length === 0) return { matches: codesBy([hasSign]) };

  const tests = testsFor(words);
  // A sign that is only letters, such as "R" or "kr", may be the start of a name.
  const matches = codesBy(
    /^[a-z]$/.test(sign)
      ? [...tests, hasSign]
      : [tests[0], hasSign, ...tests.slice(1)],
  );
  return matches.length > 0
    ? { matches }
    : { matches: guesses(words), areGuesses: true };
};
